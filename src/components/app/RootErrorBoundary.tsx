import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button, EmptyState, LeafScene, Screen } from '@/components/ui';
import { useThemePreference } from '@/hooks/useThemePreference';
import { useServices } from '@/services/context';
import { ThemeProvider } from '@/theme';

/** Replaces the root layout, and therefore its providers, after an error during rendering. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const { themePreference } = useThemePreference();

  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);

  return (
    <KeyboardProvider>
      <ThemeProvider preference={themePreference}>
        <Screen>
          <EmptyState
            art={<LeafScene illustration="seedling" />}
            title={t('errors.crash.title')}
            message={t('errors.crash.message')}
          >
            <Button icon="refresh" label={t('errors.crash.retry')} onPress={retry} />
          </EmptyState>
        </Screen>
      </ThemeProvider>
    </KeyboardProvider>
  );
}
