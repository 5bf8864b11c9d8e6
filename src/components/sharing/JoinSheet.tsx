import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui';

import { JoinForm } from './JoinForm';

interface JoinSheetProps {
  isOpen?: boolean;
  onClose: () => void;
}

/** Redeems an invite code, then closes and opens the joined list. */
export function JoinSheet({ isOpen, onClose }: JoinSheetProps): ReactNode {
  const { t } = useTranslation();

  function openList(id: string): void {
    onClose();
    router.push({ pathname: '/list/[id]', params: { id } });
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('sharing.join.title')}
      subtitle={t('sharing.join.subtitle')}
      onClose={onClose}
    >
      <JoinForm onJoined={openList} />
    </BottomSheet>
  );
}
