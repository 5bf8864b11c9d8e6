import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, NavigationBar, PunnetArt, Screen } from '@/components/ui';

import { JoinForm } from './JoinForm';

/** Asks before it redeems an invite link, since joining shows the user's name to the members. */
export function JoinScreen({ code }: { code: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen isForm header={<NavigationBar backIcon="close" />}>
      <EmptyState
        art={<PunnetArt height={150} />}
        title={t('sharing.join.linkTitle')}
        message={t('sharing.join.linkMessage')}
      >
        <JoinForm
          key={code}
          initialCode={code}
          onJoined={(id) => router.replace({ pathname: '/list/[id]', params: { id } })}
        />
      </EmptyState>
    </Screen>
  );
}
