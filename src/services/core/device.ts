import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import * as ExpoClipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking, Share } from 'react-native';

import type {
  Browser,
  Clipboard,
  Device,
  Haptics,
  Network,
  ShareSheet,
  TokenStore,
} from '../types';
import { httpAnalysis } from './analysis';
import { createListSocket } from './listSocket';

const TOKEN_KEY = 'session.token';

const tokenStore: TokenStore = {
  getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  setToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};

const haptics: Haptics = {
  playImpact: () => void ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Light),
  playSelection: () => void ExpoHaptics.selectionAsync(),
  playSuccess: () =>
    void ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
};

const network: Network = {
  subscribe: (listener) => {
    // The reachability probe would contact a third party, and its result is not used.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
  },
};

const clipboard: Clipboard = {
  getText: () => ExpoClipboard.getStringAsync(),
  setText: async (text) => {
    await ExpoClipboard.setStringAsync(text);
  },
};

const shareSheet: ShareSheet = {
  shareText: async (text) => {
    await Share.share({ message: text });
  },
  shareFile: async ({ name, mimeType, content }) => {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};

const browser: Browser = {
  openUrl: async (url) => {
    await openBrowserAsync(url);
  },
};

const device: Device = {
  getLocale: () => {
    const [locale] = getLocales();
    const [calendar] = getCalendars();
    return {
      languageTag: locale.languageTag,
      region: locale.regionCode,
      timeZone: calendar.timeZone ?? 'UTC',
    };
  },
  openSettings: () => Linking.openSettings(),
};

export const coreDeviceServices = {
  tokenStore,
  storage: AsyncStorage,
  haptics,
  network,
  clipboard,
  shareSheet,
  browser,
  device,
  listSocket: createListSocket(),
  analysis: httpAnalysis,
  ids: { createUuid: randomUUID },
};
