import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AvatarGroup,
  Banner,
  BottomSheet,
  Button,
  ErrorState,
  ListRow,
  RowGroup,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useDeleteAccount } from '@/hooks/account/useAccountData';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useLists } from '@/hooks/lists/useLists';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const { lists, status, error, refresh } = useLists({ isPolling: true });
  const sharedLists = lists.filter((list) => list.ownerId === user.id && list.members.length > 1);

  return (
    <BottomSheet
      title={t('settings.deletion.confirmTitle')}
      subtitle={user.email}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('settings.deletion.confirm')}
            isDisabled={status !== 'ready'}
            isLoading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
          <Button variant="text" label={t('settings.deletion.keep')} onPress={onClose} />
        </>
      }
    >
      <Text>{t('settings.deletion.message')}</Text>
      {status === 'loading' && <SkeletonRows count={1} />}
      {status === 'error' && <ErrorState isCompact error={error} onRetry={refresh} />}
      {sharedLists.length > 0 && (
        <>
          <Banner
            icon="people-outline"
            message={t('settings.deletion.sharedLists', { count: sharedLists.length })}
          />
          <RowGroup dividerInset={14}>
            {sharedLists.map(({ id, name, members }) => (
              <ListRow
                key={id}
                title={name}
                trailing={<AvatarGroup names={members.map((member) => member.displayName)} />}
              />
            ))}
          </RowGroup>
        </>
      )}
      <Text variant="small" color="textMuted">
        {t('settings.deletion.purchases')}
      </Text>
      {deleteAccount.error && <ErrorState isCompact error={deleteAccount.error} />}
    </BottomSheet>
  );
}
