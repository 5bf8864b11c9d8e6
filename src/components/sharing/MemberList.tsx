import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListMember } from '@/api/generated';
import {
  Avatar,
  ConfirmDialog,
  ErrorState,
  IconButton,
  ListRow,
  RowGroup,
  SectionHeader,
  Tag,
} from '@/components/ui';
import { MAX_MEMBER_COUNT } from '@/domain/lists/limits';
import type { ListView } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useRemoveMember } from '@/hooks/lists/useSharing';
import { useFormat } from '@/hooks/useFormat';

const DIVIDER_INSET = 66;

interface MemberRowProps {
  member: ListMember;
  index: number;
  onRemove?: () => void;
}

function MemberRow({ member, index, onRemove }: MemberRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isCurrentUser = useCurrentUser().id === member.id;
  const isOwner = member.role === 'owner';
  const name = member.displayName;
  return (
    <ListRow
      leading={<Avatar name={name} colorIndex={index} />}
      title={isCurrentUser ? t('sharing.members.you', { name }) : name}
      subtitle={
        isOwner
          ? t('sharing.members.started')
          : t('sharing.members.joined', { date: formatDate(member.joinedAt) })
      }
      trailing={
        onRemove ? (
          <IconButton
            variant="plain"
            icon="person-remove-outline"
            accessibilityLabel={t('sharing.members.remove', { name })}
            onPress={onRemove}
          />
        ) : (
          <Tag tone={isOwner ? 'brand' : 'neutral'} label={t(`sharing.members.${member.role}`)} />
        )
      }
    />
  );
}

export function MemberList({ list }: { list: ListView }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const removeMember = useRemoveMember(list.id);
  const [memberToRemove, setMemberToRemove] = useState<ListMember>();
  const members = list.members.map((member) => ({
    ...member,
    displayName:
      (member.id === user.id ? user : member).displayName || t('sharing.members.unnamed'),
  }));
  const canRemove = (member: ListMember) => list.ownerId === user.id && member.id !== user.id;
  const closeDialog = () => setMemberToRemove(undefined);

  return (
    <>
      <SectionHeader
        title={t('sharing.members.title')}
        detail={t('sharing.members.count', { current: members.length, max: MAX_MEMBER_COUNT })}
      />
      {removeMember.error && <ErrorState isCompact error={removeMember.error} />}
      <RowGroup dividerInset={DIVIDER_INSET}>
        {members.map((member, index) => (
          <MemberRow
            key={member.id}
            member={member}
            index={index}
            onRemove={canRemove(member) ? () => setMemberToRemove(member) : undefined}
          />
        ))}
      </RowGroup>
      {memberToRemove && (
        <ConfirmDialog
          isDestructive
          title={t('sharing.members.removeTitle', { name: memberToRemove.displayName })}
          message={t('sharing.members.removeMessage')}
          confirmLabel={t('sharing.members.removeConfirm')}
          isLoading={removeMember.isPending}
          onConfirm={() => removeMember.mutate(memberToRemove.id, { onSettled: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
