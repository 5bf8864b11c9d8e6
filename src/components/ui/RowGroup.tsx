import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, useTheme, type ColorName } from '@/theme';

/** Aligns a divider with the title of a ListRow that has a 40 pt tile. */
const DEFAULT_DIVIDER_INSET = 66;

interface GroupedRowProps {
  isFirst: boolean;
  isLast: boolean;
  dividerInset?: number;
  fill?: ColorName;
  children: ReactNode;
}

/** Draws one row's slice of a card, so that a virtualised list can render each row as a cell. */
export function GroupedRow({
  isFirst,
  isLast,
  dividerInset = DEFAULT_DIVIDER_INSET,
  fill = 'cardFill',
  children,
}: GroupedRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: colors[fill] },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {children}
      {!isFirst && <View style={[styles.divider, { left: dividerInset }]} />}
      {/* An overlay, so that the first and last rows are as tall as the others. */}
      <View
        style={[
          styles.outline,
          isFirst && [styles.first, styles.topEdge],
          isLast && [styles.last, styles.bottomEdge],
        ]}
      />
    </View>
  );
}

interface RowGroupProps {
  dividerInset?: number;
  children: ReactNode;
}

export function RowGroup({ dividerInset, children }: RowGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <GroupedRow
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          dividerInset={dividerInset}
        >
          {row}
        </GroupedRow>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', paddingHorizontal: 1 },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  outline: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderColor: colors.borderSubtle,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  topEdge: { borderTopWidth: 1 },
  bottomEdge: { borderBottomWidth: 1 },
  divider: {
    position: 'absolute',
    top: 0,
    right: 0,
    height: 1,
    backgroundColor: colors.borderSubtle,
  },
}));
