import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createThemedStyles, radii, sizes, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

interface ChipProps {
  label: string;
  illustration?: string | null;
  icon?: IconName;
  /** When set, the chip is announced as a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  illustration,
  icon,
  isSelected,
  onPress,
  accessibilityLabel = label,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onButton' : 'textPrimary';
  const style = [styles.chip, isSelected && styles.selected];
  const content = (
    <>
      {illustration !== undefined && <Illustration name={illustration} size={22} />}
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="small" weight="semibold" color={color}>
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <PressableScale
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={style}
    >
      {content}
    </PressableScale>
  );
}

/** Scrolls chips horizontally, through the screen margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

interface SourceChipProps {
  title: string;
  onPress: () => void;
}

export function SourceChip({ title, onPress }: SourceChipProps): ReactNode {
  const styles = useStyles();
  return (
    <PressableScale
      role="link"
      aria-label={title}
      hitSlop={6}
      onPress={() => onPress()}
      style={[styles.chip, styles.source]}
    >
      <Text variant="micro" weight="semibold" color="brand" numberOfLines={1}>
        {title}
      </Text>
      <Icon name="open-outline" size={14} color="brand" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.cardFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.buttonFill, borderColor: colors.buttonFill },
  source: { minHeight: 32, backgroundColor: colors.inputFill },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
