import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useMemo, useState, type ReactNode } from 'react';

import { Snackbar, type SnackbarContent } from './Snackbar';

interface SnackbarControls {
  /** Replaces the snackbar that is showing, if any. */
  showSnackbar: (content: SnackbarContent) => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

/** Hosts sheets and the snackbar. Their content sees only the providers above this one. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const controls = useMemo(() => ({ showSnackbar: setContent }), []);
  const dismissSnackbar = useCallback(() => setContent(null), []);
  return (
    <SnackbarContext value={controls}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {content && <Snackbar content={content} onDismiss={dismissSnackbar} />}
    </SnackbarContext>
  );
}

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext);
  if (!controls) throw new Error('useSnackbar was called outside OverlayProvider');
  return controls;
}
