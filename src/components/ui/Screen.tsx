import type { ReactNode } from 'react';
import { RefreshControl, ScrollView, View, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing, useTheme } from '@/theme';

/** The screen margins, for the content container of a list that replaces Screen's scroll view. */
export const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl + spacing.sm,
} satisfies ViewStyle;

interface ScreenProps {
  header?: ReactNode;
  /** An ActionBar, which stays above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset that the footer already reserves.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      {isScrollable ? (
        <ScrollView
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: insets.bottom + spacing.xl },
          ]}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.brand}
              />
            )
          }
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screenFill },
  body: { flex: 1 },
  content: { ...listContentStyle, flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
}));
