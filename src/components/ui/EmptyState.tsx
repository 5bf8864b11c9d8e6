import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { Column } from './layout';
import { Text } from './Text';

interface EmptyStateProps {
  art?: ReactNode;
  title: string;
  message?: string;
  /** The next steps, usually buttons. */
  children?: ReactNode;
}

export function EmptyState({ art, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <Column gap={spacing.xl} justify="center" style={styles.container}>
      {art ? <View style={styles.art}>{art}</View> : null}
      <Column gap={spacing.sm} align="center">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center" style={styles.message}>
            {message}
          </Text>
        ) : null}
      </Column>
      {children ? <Column gap={spacing.md}>{children}</Column> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: spacing.lg },
  art: { alignItems: 'center' },
  message: { maxWidth: 300, lineHeight: 22 },
});
