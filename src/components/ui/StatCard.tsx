import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Card } from './Card';
import { Column } from './layout';
import { Text } from './Text';

interface StatCardProps {
  leading: ReactNode;
  value: string;
  label: string;
  testID?: string;
}

export function StatCard({ leading, value, label, testID }: StatCardProps): ReactNode {
  return (
    <Card isPadded={false} style={styles.card} testID={testID}>
      {leading}
      <Column accessible isFlexible>
        <Text variant="subheading">{value}</Text>
        <Text variant="micro" color="textMuted">
          {label}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
});
