import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Avatar } from './Avatar';
import { Row } from './layout';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

export function TitleBar({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useCurrentUser();
  return (
    <Row justify="space-between" style={styles.bar}>
      <Text role="heading" variant="title" numberOfLines={1}>
        {title}
      </Text>
      <PressableScale
        aria-label={t('common.settings')}
        onPress={() => router.push('/settings')}
        style={styles.avatarButton}
      >
        <Avatar name={user.displayName || user.email} size={38} />
      </PressableScale>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    paddingLeft: spacing.lg + spacing.xs,
    paddingRight: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  avatarButton: {
    padding: 2,
    backgroundColor: colors.cardFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.pill,
  },
}));
