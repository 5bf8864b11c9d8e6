import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface NavigationBarProps {
  title?: string;
  titleAccessory?: ReactNode;
  backIcon?: 'back' | 'close';
  onBack?: () => void;
  /** Actions on the trailing side. */
  children?: ReactNode;
}

/** A screen that was opened by a deep link has no history, and returns to Lists. */
function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function NavigationBar({
  title,
  titleAccessory,
  backIcon = 'back',
  onBack = navigateBack,
  children,
}: NavigationBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row style={styles.bar}>
      <IconButton
        icon={backIcon === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={t(`common.actions.${backIcon}`)}
        onPress={onBack}
      />
      <Row isFlexible style={styles.title}>
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {titleAccessory}
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: 6 },
  title: { paddingLeft: spacing.xs },
});
