import { useEffect, useState } from 'react';

import { useServices } from '@/services/context';
import { connectServices, restoreDeviceState } from '@/startup';
import { useAppFonts } from '@/theme';

/** Starts the app without waiting for the network, and returns true once it can render. */
export function useAppStartup(): boolean {
  const services = useServices();
  const hasFonts = useAppFonts();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const disconnectServices = connectServices(services);
    void restoreDeviceState(services).then(() => setIsRestored(true));
    return disconnectServices;
  }, [services]);

  return hasFonts && isRestored;
}
