import * as Notifications from 'expo-notifications';

import type { Alarms } from './types';

const CHANNEL_ID = 'cooking-timers';

export function createDeviceAlarms(): Alarms {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    scheduleAlarm: async ({ id, time, title, body, channelName }) => {
      // Android asks for permission only once a channel exists.
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: channelName,
        importance: Notifications.AndroidImportance.HIGH,
      });
      if (!(await Notifications.requestPermissionsAsync()).granted) return false;
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      });
      return true;
    },
    cancelAlarm: (id) => Notifications.cancelScheduledNotificationAsync(id),
  };
}
