import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconTile, ListRow, Row, RowGroup, SegmentedControl, Text } from '@/components/ui';
import { sizes, spacing } from '@/theme';

type IconProps = Pick<ComponentProps<typeof IconTile>, 'icon'>;

/** Aligns a divider with the title beside a 36 pt icon tile. */
const DIVIDER_INSET = 62;

export function SettingsGroup({ children }: { children: ReactNode }): ReactNode {
  return <RowGroup dividerInset={DIVIDER_INSET}>{children}</RowGroup>;
}

export function SettingsRow({
  icon,
  ...rowProps
}: IconProps & ComponentProps<typeof ListRow>): ReactNode {
  return <ListRow leading={<IconTile icon={icon} />} {...rowProps} />;
}

interface ChoiceRowProps<Value> extends IconProps {
  title: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row with a segmented control, which wraps below the title when the text is large. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  ...controlProps
}: ChoiceRowProps<Value>): ReactNode {
  return (
    <Row isWrapping justify="space-between" style={styles.choiceRow}>
      <Row gap={spacing.md}>
        <IconTile icon={icon} />
        <Text weight="semibold">{title}</Text>
      </Row>
      <SegmentedControl accessibilityLabel={title} style={styles.control} {...controlProps} />
    </Row>
  );
}

const styles = StyleSheet.create({
  choiceRow: { minHeight: sizes.row, paddingHorizontal: 14, paddingVertical: spacing.sm },
  control: { minWidth: 176, maxWidth: '100%' },
});
