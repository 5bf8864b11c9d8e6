import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './layout';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  variant?: 'heading' | 'label';
  detail?: string;
  children?: ReactNode;
}

export function SectionHeader({
  title,
  variant = 'heading',
  detail,
  children,
}: SectionHeaderProps): ReactNode {
  return (
    <Row justify="space-between" style={styles.header}>
      {variant === 'heading' ? (
        <Text role="heading" variant="subheading">
          {title}
        </Text>
      ) : (
        <Text role="heading" variant="small" weight="semibold" color="textMuted">
          {title}
        </Text>
      )}
      {detail ? (
        <Text variant="small" color="textMuted" align="right">
          {detail}
        </Text>
      ) : null}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
});
