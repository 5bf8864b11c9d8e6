import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApiClient } from '@/api/client';
import { client } from '@/api/generated/client.gen';
import { getLanguage, i18n } from '@/i18n';
import type { Services, Unsubscribe } from '@/services/types';
import { restorePreferences } from '@/stores/preferences';
import { endSession, restoreSession, useSessionStore } from '@/stores/session';

function applyLanguage({ device }: Services): void {
  const { token, user } = useSessionStore.getState();
  const language = token && user ? user.language : getLanguage(device.getLocale().languageTag);
  if (language !== i18n.language) {
    void i18n.changeLanguage(language);
  }
}

/** Connects the API client, the language and the network and focus state to `services`. */
export function connectServices(services: Services): Unsubscribe {
  configureApiClient(client, {
    ...services.api,
    getToken: () => useSessionStore.getState().token,
    getLanguage: () => i18n.language,
    onUnauthorized: () => void endSession(services),
  });
  applyLanguage(services);

  const unsubscribeSession = useSessionStore.subscribe(() => applyLanguage(services));
  const unsubscribeNetwork = services.network.subscribe((isOnline) =>
    onlineManager.setOnline(isOnline),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeSession();
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

/** Restores the session and preferences. If storage fails, the app starts signed out. */
export async function restoreDeviceState(services: Services): Promise<void> {
  await Promise.all([
    restoreSession(services).catch(services.crashReporter.reportError),
    restorePreferences(services.storage).catch(services.crashReporter.reportError),
  ]);
}
