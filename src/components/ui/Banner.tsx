import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const PALETTES = {
  warning: { content: 'onWarning', fill: 'warning' },
  info: { content: 'brand', fill: 'brandSubtle' },
  error: { content: 'error', fill: 'errorSubtle' },
} as const;

interface BannerProps {
  icon?: IconName;
  title?: string;
  message?: string;
  tone?: keyof typeof PALETTES;
  actionLabel?: string;
  onAction?: () => void;
}

export function Banner({
  icon = 'information-circle-outline',
  title,
  message,
  tone = 'warning',
  actionLabel,
  onAction,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = PALETTES[tone];
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  return (
    <Row
      role={isError ? 'alert' : 'status'}
      aria-live={isError ? undefined : 'polite'}
      gap={10}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      <Icon name={icon} color={content} />
      <Text variant="small" color={content} style={styles.message}>
        {title ? (
          <Text variant="small" weight="semibold" color={content}>
            {title}
          </Text>
        ) : null}
        {title && message ? ' ' : null}
        {message}
      </Text>
      {actionLabel && onAction ? (
        <PressableScale onPress={() => onAction()} style={styles.action}>
          <Text variant="small" weight="semibold" color={content} style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: sizes.touchTarget, paddingHorizontal: 14, borderRadius: radii.control },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
