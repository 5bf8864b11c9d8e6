import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { Row } from './layout';
import { Text } from './Text';

export function Divider({ label }: { label?: string }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={spacing.md}>
      <View style={styles.line} />
      {label ? (
        <>
          <Text variant="small" color="textMuted">
            {label}
          </Text>
          <View style={styles.line} />
        </>
      ) : null}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, height: 1, backgroundColor: colors.borderSubtle },
}));
