import { Platform } from 'react-native';

import { coreDeviceServices } from '@/services/core/device';
import { createGuideServices } from '@/services/guides/device';
import { createInstacartServices } from '@/services/instacart/device';
import type { Services } from '@/services/types';

import { getDevApiUrl } from './apiUrl';
import { browserStandIns } from './browser';
import { createDevIdentityServices } from './identity';
import { createDevProductServices } from './products';
import { createDevRecipeServices } from './recipes';

export function createDevServices(): Services {
  return {
    ...coreDeviceServices,
    ...(Platform.OS === 'web' ? browserStandIns : {}),
    crashReporter: { reportError: (error) => console.error(error) },
    api: { baseUrl: getDevApiUrl() },
    products: createDevProductServices(),
    guides: createGuideServices(),
    recipes: createDevRecipeServices(),
    instacart: createInstacartServices(),
    identity: createDevIdentityServices(),
  };
}
