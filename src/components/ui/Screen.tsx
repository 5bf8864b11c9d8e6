import type { ReactNode } from 'react';
import {
  RefreshControl,
  ScrollView,
  View,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing, useTheme } from '@/theme';

/** The screen margins, for the content container of a list that replaces Screen's scroll view. */
export const listContentStyle = {
  paddingHorizontal: spacing.lg,
  paddingTop: spacing.xs,
  paddingBottom: spacing.xxl + spacing.sm,
} satisfies ViewStyle;

/** The space between the caret and the keyboard: a one-button footer, and the field's hint. */
const CARET_OFFSET = sizes.control + 2 * spacing.xxl;

function FormScrollView(props: ScrollViewProps): ReactNode {
  return <KeyboardAwareScrollView bottomOffset={CARET_OFFSET} {...props} />;
}

interface ScreenProps {
  header?: ReactNode;
  /** An ActionBar, which stays above the keyboard. */
  footer?: ReactNode;
  isScrollable?: boolean;
  /** Scrolls the focused field clear of the keyboard and the footer. */
  isForm?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isForm = false,
  onRefresh,
  isRefreshing = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const ScrollContainer = isForm ? FormScrollView : ScrollView;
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
        <ScrollContainer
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
        </ScrollContainer>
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
