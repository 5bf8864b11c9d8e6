import { Platform } from 'react-native';

import { httpRecipeImporter } from '@/services/recipes/importer';
import { keepScreenAwake } from '@/services/recipes/keepAwake';
import { devicePhotos, saveDownscaledJpeg } from '@/services/recipes/photos';
import type { Alarms, RecipePhotos, RecipeServices } from '@/services/recipes/types';

/** Logs an alarm when it is due. Neither a browser nor Expo Go on Android has expo-notifications. */
function createAlarmStandIn(): Alarms {
  const timeoutIds = new Map<string, ReturnType<typeof setTimeout>>();
  return {
    scheduleAlarm: async ({ id, time, title, body }) => {
      const logAlarm = () => console.info(`Notification: ${title}. ${body}`);
      timeoutIds.set(id, setTimeout(logAlarm, time - Date.now()));
      return true;
    },
    cancelAlarm: async (id) => clearTimeout(timeoutIds.get(id)),
  };
}

const browserPhotos: RecipePhotos = {
  choosePhoto: devicePhotos.choosePhoto,
  encodeJpeg: async (uri) => (await fetch(await saveDownscaledJpeg(uri))).arrayBuffer(),
};

export function createDevRecipeServices(): RecipeServices {
  const isBrowser = Platform.OS === 'web';
  return {
    importer: httpRecipeImporter,
    photos: isBrowser ? browserPhotos : devicePhotos,
    alarms: createAlarmStandIn(),
    keepScreenAwake: isBrowser ? () => () => {} : keepScreenAwake,
    // Only a development build has the share extension.
    subscribeToShares: () => () => {},
  };
}
