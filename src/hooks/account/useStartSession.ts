import type { DeviceSettings, Session } from '@/api/generated';
import { getLanguage } from '@/i18n';
import { useServices } from '@/services/context';
import { startSession } from '@/stores/session';

/** Returns a function that stores a session. The router then leaves the sign-in screens. */
export function useStartSession(): (session: Session) => Promise<void> {
  const services = useServices();
  return (session) => startSession(services, session);
}

/** Returns the settings that a new account starts with. */
export function useDeviceSettings(): DeviceSettings {
  const { languageTag, region, timeZone } = useServices().device.getLocale();
  return {
    language: getLanguage(languageTag),
    region: region ?? undefined,
    timeZone,
    units: region === 'US' ? 'imperial' : 'metric',
  };
}
