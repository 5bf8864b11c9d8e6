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
/** Clears a tab bar or an action bar. */
const BOTTOM_OFFSET = 86;

export interface SnackbarContent {
  message: string;
  actionLabel?: string;
  onAction?: () => void;
}

interface SnackbarProps {
  content: SnackbarContent;
  onDismiss: () => void;
}

export function Snackbar({ content, onDismiss }: SnackbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const { message, actionLabel, onAction } = content;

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
    <FadeIn
      testID="snackbar"
      style={[styles.snackbar, { bottom: Math.max(keyboardHeight, insets.bottom) + BOTTOM_OFFSET }]}
    >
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
