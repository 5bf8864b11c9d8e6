import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  Button,
  Column,
  Icon,
  Illustration,
  LeafScene,
  Text,
  type IconName,
} from '@/components/ui';
import { useServices } from '@/services/context';
import type { CameraPermission } from '@/services/products/types';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Viewfinder } from '../Viewfinder';

interface PermissionNoticeProps {
  permission: Exclude<CameraPermission, 'granted'>;
  onRequest: () => void;
}

export function PermissionNotice({ permission, onRequest }: PermissionNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { device } = useServices();
  const canRequest = permission !== 'blocked';
  return (
    <Notice
      icon={permission === 'undetermined' ? 'camera-outline' : 'videocam-off-outline'}
      title={t(`products.scanner.${permission}.title`)}
      message={t(`products.scanner.${permission}.message`)}
    >
      {canRequest && (
        <Button
          icon="camera-outline"
          label={t('products.scanner.allowCamera')}
          onPress={onRequest}
        />
      )}
      <Button
        variant={canRequest ? 'text' : 'primary'}
        size={canRequest ? 'medium' : 'large'}
        icon="settings-outline"
        label={t('products.scanner.openSettings')}
        onPress={() => void device.openSettings()}
      />
    </Notice>
  );
}

interface NotFoundNoticeProps {
  barcode: string;
  onScanAgain: () => void;
}

export function NotFoundNotice({ barcode, onScanAgain }: NotFoundNoticeProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="help"
      title={t('products.scanner.notFoundTitle')}
      message={t('products.scanner.notFoundMessage', { barcode })}
    >
      <Button
        variant="tonal"
        icon="barcode-outline"
        label={t('products.scanner.scanAgain')}
        onPress={onScanAgain}
      />
    </Notice>
  );
}

export function CameraErrorNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Notice
      icon="videocam-off-outline"
      title={t('products.scanner.unavailable.title')}
      message={t('products.scanner.unavailable.message')}
    >
      <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
    </Notice>
  );
}

interface NoticeProps {
  icon: IconName;
  title: string;
  message: string;
  children: ReactNode;
}

function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  const styles = useStyles();
  // The art shrinks on a short screen, so that the search field below stays in view.
  const artHeight = Math.min(230, Math.max(120, useWindowDimensions().height - 520));
  const frameSize = artHeight * 0.58;
  return (
    <Column gap={spacing.lg} style={styles.notice}>
      <LeafScene height={artHeight}>
        <View>
          <Viewfinder width={frameSize} height={frameSize} color="buttonFill" />
          <View style={[StyleSheet.absoluteFill, styles.can]}>
            <Illustration name="canned-food" size={frameSize * 0.64} />
          </View>
          <View style={[styles.badge, { padding: frameSize * 0.09 }]}>
            <Icon name={icon} size={frameSize * 0.19} color="onButton" />
          </View>
        </View>
      </LeafScene>
      <Column gap={spacing.sm} align="center">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center" style={styles.message}>
          {message}
        </Text>
      </Column>
      <Column gap={spacing.xs}>{children}</Column>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  notice: { paddingTop: spacing.md },
  can: { alignItems: 'center', justifyContent: 'center', transform: [{ rotate: '-6deg' }] },
  badge: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.buttonFill,
  },
  message: { maxWidth: 310, lineHeight: 22 },
}));
