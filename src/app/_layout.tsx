import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { RootStack } from '@/components/app/RootStack';
import { useAppStartup } from '@/hooks/useAppStartup';

export { RootErrorBoundary as ErrorBoundary } from '@/components/app/RootErrorBoundary';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
  const isReady = useAppStartup();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return isReady ? (
    <AppProviders>
      <RootStack />
    </AppProviders>
  ) : null;
}
