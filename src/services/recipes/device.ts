import { createDeviceAlarms } from './alarms';
import { httpRecipeImporter } from './importer';
import { keepScreenAwake } from './keepAwake';
import { devicePhotos } from './photos';
import { subscribeToShares } from './shares';
import type { RecipeServices } from './types';

export function createRecipeServices(): RecipeServices {
  return {
    importer: httpRecipeImporter,
    photos: devicePhotos,
    alarms: createDeviceAlarms(),
    keepScreenAwake,
    subscribeToShares,
  };
}
