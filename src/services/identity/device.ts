import { Platform } from 'react-native';

import { appleClient } from './apple';
import { createGoogleClient } from './google';
import type { IdentityServices } from './types';

export function createIdentityServices(): IdentityServices {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const isIos = Platform.OS === 'ios';
  const clients = isIos ? [appleClient] : [];
  if (webClientId && (iosClientId || !isIos)) {
    clients.push(createGoogleClient({ webClientId, iosClientId }));
  }
  return { clients };
}
