import { useServices } from '@/services/context';
import { savePreferences, usePreferenceStore, type Preferences } from '@/stores/preferences';

export function useThemePreference() {
  const { storage } = useServices();
  return {
    themePreference: usePreferenceStore((preferences) => preferences.theme),
    setThemePreference: (theme: Preferences['theme']) => void savePreferences(storage, { theme }),
  };
}
