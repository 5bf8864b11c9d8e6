import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useThemePreference } from '@/hooks/useThemePreference';
import { ThemeProvider } from '@/theme';

import { UserScopeProvider } from './UserScopeProvider';

export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  const { themePreference } = useThemePreference();
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <UserScopeProvider>
          <ThemeProvider preference={themePreference}>{children}</ThemeProvider>
        </UserScopeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
