import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';

interface ConfirmDialogProps {
  isOpen?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog({
  isOpen = true,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isOpen}
      onRequestClose={onCancel}
    >
      <ScrollView bounces={false} style={styles.scrim} contentContainerStyle={styles.container}>
        <View role="alertdialog" aria-label={title} style={styles.dialog}>
          <Column gap={spacing.sm}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
          </Column>
          <Column gap={spacing.sm}>
            <Button
              variant={isDestructive ? 'destructive' : 'primary'}
              label={confirmLabel}
              isLoading={isLoading}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.actions.cancel')}
              onPress={onCancel}
            />
          </Column>
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.xl,
    padding: spacing.xl,
    backgroundColor: colors.screenFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.sheet,
  },
}));
