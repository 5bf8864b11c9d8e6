import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  use,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, motion, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './layout';
import { SheetCountContext, SheetOpeningContext, useSnackbar } from './overlayContexts';
import { Text } from './Text';

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
const LONG_TITLE_LENGTH = 28;

interface BottomSheetProps {
  isOpen?: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** An IconButton beside the close button. */
  headerAction?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Fixes the height, for content that changes while the user types. */
  isFullHeight?: boolean;
  children: ReactNode;
}

export function BottomSheet({ isOpen = true, ...sheetProps }: BottomSheetProps): ReactNode {
  return isOpen ? <PresentedSheet {...sheetProps} /> : null;
}

function PresentedSheet({
  onClose,
  isFullHeight = false,
  ...contentProps
}: BottomSheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [isOpening, setIsOpening] = useState(true);
  usePresentation(modalRef);
  useAndroidBackButton(onClose);

  function handleDismiss(): void {
    // The modal also reports the dismissal that follows an unmount, when another sheet may be open.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + spacing.xl}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableBlurKeyboardOnGesture
      animationConfigs={motion.sheetSpring}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={() => setIsOpening(false)}
      onDismiss={handleDismiss}
    >
      <View
        role="dialog"
        aria-modal
        aria-label={contentProps.title}
        onAccessibilityEscape={onClose}
        style={styles.dialog}
      >
        <SheetOpeningContext value={isOpening}>
          <SheetContent onClose={onClose} {...contentProps} />
        </SheetOpeningContext>
      </View>
    </BottomSheetModal>
  );
}

function usePresentation(modalRef: RefObject<BottomSheetModal | null>): void {
  const { dismissSnackbar } = useSnackbar();
  const changeSheetCount = use(SheetCountContext);
  useEffect(() => {
    changeSheetCount(1);
    dismissSnackbar();
    Keyboard.dismiss();
    modalRef.current?.present();
    return () => {
      changeSheetCount(-1);
      Keyboard.dismiss();
    };
  }, [changeSheetCount, dismissSnackbar, modalRef]);
}

function useAndroidBackButton(onPress: () => void): void {
  // One subscription per sheet keeps the handlers in the order in which the sheets opened.
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetContent({
  title,
  subtitle,
  leading,
  headerAction,
  footer,
  onClose,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const [footerHeight, setFooterHeight] = useState(0);
  // The sheet takes its height from the scroll content. The content therefore reserves the footer's
  // height, keyboard included, and the footer overlaps that space.
  return (
    <>
      <BottomSheetScrollView stickyHeaderIndices={[0]} keyboardShouldPersistTaps="handled">
        <View style={styles.header}>
          <Row gap={spacing.md}>
            {leading}
            <Column isFlexible gap={2} style={!leading && styles.title}>
              <Text
                role="heading"
                variant={title.length > LONG_TITLE_LENGTH ? 'subheading' : 'heading'}
                numberOfLines={4}
              >
                {title}
              </Text>
              {subtitle ? (
                <Text variant="small" color="textMuted">
                  {subtitle}
                </Text>
              ) : null}
            </Column>
            <Row>
              {headerAction}
              <IconButton
                variant="tonal"
                icon="close"
                accessibilityLabel={t('common.actions.close')}
                onPress={onClose}
              />
            </Row>
          </Row>
        </View>
        <View style={[styles.content, { marginBottom: footerHeight }]}>{children}</View>
      </BottomSheetScrollView>
      <View
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        style={[
          styles.footer,
          { marginTop: -footerHeight, paddingBottom: Math.max(keyboardHeight, insets.bottom) },
        ]}
      >
        {footer ? <View style={styles.footerContent}>{footer}</View> : null}
      </View>
    </>
  );
}

/** A sibling of the screen, which is what makes VoiceOver ignore the screen. */
function ModalContainer({ children }: { children?: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View accessibilityViewIsModal style={styles.container}>
      {children}
    </View>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole="none"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, styles.backdrop]}
    />
  );
}

// The library's own background and handle carry English accessibility labels.
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function Handle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles((colors) => ({
  container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    pointerEvents: 'none',
    backgroundColor: colors.screenFill,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    boxShadow: `0px -1px 0px ${colors.borderSubtle}`,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
    opacity: 0.5,
  },
  dialog: { flex: 1, overflow: 'hidden' },
  header: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    backgroundColor: colors.screenFill,
  },
  title: { paddingLeft: spacing.xs },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: { backgroundColor: colors.screenFill },
  footerContent: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
