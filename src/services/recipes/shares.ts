import * as Linking from 'expo-linking';
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from 'expo-share-intent';
import { AppState, Platform } from 'react-native';

import type { Unsubscribe } from '../types';
import type { SharedContent } from './types';

/** iOS delivers a share as a link to the app, and Android as the activity's intent. */
function requestShare(url: string | null): void {
  if (Platform.OS === 'android') void ShareIntentModule?.getShareIntent('');
  else if (url?.includes('://dataUrl=')) void ShareIntentModule?.getShareIntent(url);
}

export function subscribeToShares(listener: (content: SharedContent) => void): Unsubscribe {
  const subscriptions = [
    ShareIntentModule?.addListener('onChange', (event) => {
      const { files, text } = parseShareIntent(event.value, {});
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      const image = files?.find((file) => file.mimeType.startsWith('image/'));
      if (image) listener({ imageUri: image.path });
      else if (text) listener({ text });
    }),
    Linking.addEventListener('url', ({ url }) => requestShare(url)),
    AppState.addEventListener('change', (state) => state === 'active' && requestShare(null)),
  ];
  requestShare(Linking.getLinkingURL());
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
