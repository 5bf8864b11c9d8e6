import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LeafScene, Screen } from '@/components/ui';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  return (
    <Screen>
      <EmptyState
        art={<LeafScene illustration="magnifying-glass-tilted-left" />}
        title={t('errors.unknownRoute.title')}
        message={t('errors.unknownRoute.message')}
      >
        <Button
          label={t('errors.unknownRoute.action')}
          onPress={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
        />
      </EmptyState>
    </Screen>
  );
}
