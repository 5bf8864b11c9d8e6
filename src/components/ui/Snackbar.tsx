import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radii, shadows, sizes, spacing } from '@/theme';

import { FadeIn } from './FadeIn';
import { PressableScale } from './PressableScale';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 7000;
/** Clears the tab bar, or a sheet's footer. */
const MIN_BAR_HEIGHT = 78;

export interface SnackbarContent {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

interface SnackbarProps {
  content: SnackbarContent;
  actionBarHeight: number;
  onDismiss: () => void;
}

export function Snackbar({ content, actionBarHeight, onDismiss }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { message, actionLabel, onAction } = content;
  const bottom =
    Math.max(keyboardHeight, insets.bottom) +
    Math.max(actionBarHeight, MIN_BAR_HEIGHT) +
    spacing.sm;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeoutId = setTimeout(
      onDismiss,
      content.onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [content, onDismiss]);

  function runAction(): void {
    onDismiss();
    onAction?.();
  }

  return (
    <FadeIn testID="snackbar" style={[styles.snackbar, { bottom }]}>
      <Text variant="small" weight="medium" color="onHero" style={styles.message}>
        {message}
      </Text>
      {actionLabel ? (
        <PressableScale onPress={runAction} style={styles.action}>
          <Text weight="semibold" color="highlight">
            {actionLabel}
          </Text>
        </PressableScale>
      ) : null}
    </FadeIn>
  );
}

const useStyles = createThemedStyles((colors) => ({
  snackbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.snackbarFill,
    borderRadius: radii.control,
    boxShadow: shadows.hero,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: 15 },
  action: {
    alignSelf: 'stretch',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
}));
