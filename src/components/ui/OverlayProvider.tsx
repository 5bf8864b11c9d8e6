import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useReducer, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';

import { ActionBarHeightContext, SheetCountContext, SnackbarContext } from './overlayContexts';
import { Snackbar, type SnackbarContent } from './Snackbar';

/** Hosts sheets and the snackbar. Their content sees only the providers above this one. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const [actionBarHeight, setActionBarHeight] = useState(0);
  const controls = useMemo(
    () => ({ showSnackbar: setContent, dismissSnackbar: () => setContent(null) }),
    [],
  );
  const [sheetCount, changeSheetCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  // Android has no modal view for screen readers, so the screen under a sheet is hidden instead.
  const isScreenHidden = Platform.OS === 'android' && sheetCount > 0;
  return (
    <SnackbarContext value={controls}>
      <SheetCountContext value={changeSheetCount}>
        <BottomSheetModalProvider>
          <View collapsable={false} aria-hidden={isScreenHidden} style={{ flex: 1 }}>
            <ActionBarHeightContext value={setActionBarHeight}>{children}</ActionBarHeightContext>
          </View>
        </BottomSheetModalProvider>
      </SheetCountContext>
      {content && (
        <Snackbar
          content={content}
          actionBarHeight={actionBarHeight}
          onDismiss={controls.dismissSnackbar}
        />
      )}
    </SnackbarContext>
  );
}
