import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareSheet } from '@/components/sharing/ShareSheet';
import {
  BottomSheet,
  ConfirmDialog,
  IconTile,
  ListRow,
  RowGroup,
  useSnackbar,
} from '@/components/ui';
import type { ListOverview } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { useLeaveList } from '@/hooks/lists/useSharing';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { ListNameSheet } from './ListNameSheet';

const DIVIDER_INSET = 62;

interface ListMenuProps {
  list: ListOverview;
  onClose: () => void;
  /** Called after the user deleted or left the list. */
  onRemoved: () => void;
  /** More rows, between the common ones and Delete or Leave. */
  children?: ReactNode;
}

export function ListMenu({ list, onClose, onRemoved, children }: ListMenuProps): ReactNode {
  const { t } = useTranslation();
  const { renameList } = useListWrites();
  const isOwner = useCurrentUser().id === list.ownerId;
  const [step, setStep] = useState<'menu' | 'rename' | 'share' | 'remove'>('menu');

  if (step === 'share') return <ShareSheet isOpen listId={list.id} onClose={onClose} />;
  if (step === 'rename') {
    const saveName = (name: string): void => {
      if (name !== list.name) renameList(list.id, name);
      onClose();
    };
    return <ListNameSheet currentName={list.name} onSubmit={saveName} onClose={onClose} />;
  }
  if (step === 'remove') {
    const Dialog = isOwner ? DeleteDialog : LeaveDialog;
    return <Dialog list={list} onClose={onClose} onRemoved={onRemoved} />;
  }
  return (
    <BottomSheet
      title={list.name}
      subtitle={t('lists.itemCount', { count: list.itemCount })}
      onClose={onClose}
    >
      <RowGroup dividerInset={DIVIDER_INSET}>
        <ListRow
          leading={<IconTile icon="create-outline" />}
          title={t('lists.menu.rename')}
          onPress={() => setStep('rename')}
        />
        <ListRow
          leading={<IconTile icon="people-outline" />}
          title={t('lists.menu.share')}
          subtitle={t('lists.menu.shareDetail')}
          onPress={() => setStep('share')}
        />
        {children}
      </RowGroup>
      <RowGroup>
        <ListRow
          leading={<IconTile tone="warning" icon={isOwner ? 'trash-outline' : 'log-out-outline'} />}
          title={t(isOwner ? 'lists.menu.delete' : 'lists.menu.leave')}
          onPress={() => setStep('remove')}
        />
      </RowGroup>
    </BottomSheet>
  );
}

function DeleteDialog({ list, onClose, onRemoved }: ListMenuProps): ReactNode {
  const { t } = useTranslation();
  const { deleteList } = useListWrites();
  return (
    <ConfirmDialog
      isDestructive
      title={t('lists.delete.title', { name: list.name })}
      message={t(list.members.length > 1 ? 'lists.delete.sharedMessage' : 'lists.delete.message')}
      confirmLabel={t('lists.menu.delete')}
      onConfirm={() => {
        deleteList(list.id);
        onRemoved();
      }}
      onCancel={onClose}
    />
  );
}

function LeaveDialog({ list, onClose, onRemoved }: ListMenuProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const leaving = useLeaveList();

  function leaveList(): void {
    leaving.mutateAsync(list.id).then(onRemoved, (error: unknown) => {
      onClose();
      showSnackbar({ message: getErrorMessage(error) });
    });
  }

  return (
    <ConfirmDialog
      isDestructive
      isLoading={leaving.isPending}
      title={t('lists.leave.title', { name: list.name })}
      message={t('lists.leave.message')}
      confirmLabel={t('lists.menu.leave')}
      onConfirm={leaveList}
      onCancel={onClose}
    />
  );
}
