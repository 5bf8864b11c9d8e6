import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/components/ui';
import { useThemePreference } from '@/hooks/useThemePreference';
import { ThemeProvider } from '@/theme';

import { UserScopeProvider } from './UserScopeProvider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { themePreference } = useThemePreference();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <UserScopeProvider>
          <ThemeProvider preference={themePreference}>
            <OverlayProvider>{children}</OverlayProvider>
          </ThemeProvider>
        </UserScopeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
