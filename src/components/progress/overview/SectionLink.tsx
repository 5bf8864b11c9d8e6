import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale, Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

interface SectionLinkProps {
  label: string;
  accessibilityLabel?: string;
  onPress: () => void;
}

/** A SectionHeader's action. Its touch target does not make the header taller. */
export function SectionLink({ label, accessibilityLabel, onPress }: SectionLinkProps): ReactNode {
  return (
    <PressableScale aria-label={accessibilityLabel} onPress={onPress} style={styles.link}>
      <Text variant="small" weight="semibold" color="brand" align="right">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -10,
    paddingLeft: spacing.sm,
    justifyContent: 'center',
  },
});
