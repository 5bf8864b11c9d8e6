import { use, useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '@/theme';

import { ActionBarHeightContext } from './overlayContexts';

export function ActionBar({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const setHeight = use(ActionBarHeightContext);
  useEffect(() => () => setHeight(0), [setHeight]);
  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height - insets.bottom)}
      style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}
    >
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    backgroundColor: colors.cardFill,
    borderTopWidth: 1,
    borderTopColor: colors.borderSubtle,
  },
}));
