import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createThemedStyles, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { Column } from './layout';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  /** A string, or Text elements that are nested in the subtitle's line. */
  subtitle?: ReactNode;
  overline?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  /** Tells screen readers which row of a single choice is chosen. */
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  overline,
  leading,
  trailing,
  hasChevron = false,
  isSelected,
  onPress,
  accessibilityLabel,
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const content = (
    <>
      {leading}
      <Column isFlexible>
        {overline ? (
          <Text variant="micro" color="textMuted">
            {overline}
          </Text>
        ) : null}
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="small" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress)
    return (
      <View aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingHorizontal: 14,
    paddingVertical: 9,
  },
  pressed: { backgroundColor: colors.trackFill },
}));
