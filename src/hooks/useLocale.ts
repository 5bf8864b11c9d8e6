import { useServices } from '@/services/context';

import { useOptionalUser } from './account/useCurrentUser';

/** Returns the BCP 47 tag for formatting numbers and dates. */
export function useLocale(): string {
  const { device } = useServices();
  return useOptionalUser()?.locale ?? device.getLocale().languageTag;
}
