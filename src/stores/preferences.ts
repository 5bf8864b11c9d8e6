import { z } from 'zod';
import { create } from 'zustand';

import { readJson, writeJson } from '@/services/storage';
import type { KeyValueStorage } from '@/services/types';

const PREFERENCES_KEY = 'preferences.v1';

const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']),
  /** The code of an invite link that was opened while signed out. */
  pendingInviteCode: z.string().nullable(),
});

/** State of this device. Settings of the account, such as language and units, are on User. */
export type Preferences = z.infer<typeof preferencesSchema>;

export const usePreferenceStore = create<Preferences>(() => ({
  theme: 'system',
  pendingInviteCode: null,
}));

export async function restorePreferences(storage: KeyValueStorage): Promise<void> {
  usePreferenceStore.setState((await readJson(storage, PREFERENCES_KEY, preferencesSchema)) ?? {});
}

export function savePreferences(
  storage: KeyValueStorage,
  changes: Partial<Preferences>,
): Promise<void> {
  usePreferenceStore.setState(changes);
  return writeJson(storage, PREFERENCES_KEY, usePreferenceStore.getState());
}
