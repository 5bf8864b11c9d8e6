import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ConfirmDialog, SectionHeader, useSnackbar } from '@/components/ui';
import { useExportUserData } from '@/hooks/account/useAccountData';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTheme } from '@/theme';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { signOut, unsentChangeCount } = useSignOut();
  const exportData = useExportUserData();
  const [confirmation, setConfirmation] = useState<'signOut' | 'deleteAccount' | null>(null);

  function startExport(): void {
    if (exportData.isPending) return;
    exportData.mutate(undefined, {
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    });
  }

  return (
    <>
      <SectionHeader variant="label" title={t('settings.account')} />
      <SettingsGroup>
        <SettingsRow
          icon="download-outline"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          trailing={exportData.isPending && <ActivityIndicator color={colors.brand} />}
          onPress={startExport}
        />
        <SettingsRow
          icon="log-out-outline"
          title={t('settings.signOut.title')}
          onPress={() => (unsentChangeCount > 0 ? setConfirmation('signOut') : signOut())}
        />
        <SettingsRow
          hasChevron
          icon="trash-outline"
          title={t('settings.deletion.title')}
          subtitle={t('settings.deletion.subtitle')}
          onPress={() => setConfirmation('deleteAccount')}
        />
      </SettingsGroup>
      <ConfirmDialog
        isDestructive
        isOpen={confirmation === 'signOut'}
        title={t('settings.signOut.confirmTitle')}
        message={t('settings.signOut.unsent', { count: unsentChangeCount })}
        confirmLabel={t('settings.signOut.confirm')}
        onConfirm={signOut}
        onCancel={() => setConfirmation(null)}
      />
      {confirmation === 'deleteAccount' && (
        <DeleteAccountSheet onClose={() => setConfirmation(null)} />
      )}
    </>
  );
}
