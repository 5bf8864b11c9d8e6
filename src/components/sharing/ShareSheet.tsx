import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, BottomSheet, Text } from '@/components/ui';
import { MAX_MEMBER_COUNT } from '@/domain/lists/limits';
import type { ListView } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useList } from '@/hooks/lists/useList';

import { DisplayNameForm } from './DisplayNameForm';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';

function InviteAndMembers({ list }: { list: ListView }): ReactNode {
  const { t } = useTranslation();
  if (list.members.length >= MAX_MEMBER_COUNT) {
    return (
      <>
        <Banner tone="info" message={t('sharing.invite.full', { count: MAX_MEMBER_COUNT })} />
        <MemberList list={list} />
      </>
    );
  }
  return (
    <>
      <InviteCard list={list} />
      <MemberList list={list} />
      <Text variant="small" color="textMuted" align="center">
        {t('sharing.invite.instructions')}
      </Text>
    </>
  );
}

interface ShareSheetProps {
  listId: string;
  isOpen?: boolean;
  onClose: () => void;
}

export function ShareSheet({ listId, isOpen, onClose }: ShareSheetProps): ReactNode {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const { list } = useList(listId);
  if (!list) {
    return null;
  }
  return (
    <BottomSheet
      isOpen={isOpen}
      title={t('sharing.title')}
      subtitle={t('sharing.subtitle', { listName: list.name })}
      onClose={onClose}
    >
      {displayName ? <InviteAndMembers list={list} /> : <DisplayNameForm />}
    </BottomSheet>
  );
}
