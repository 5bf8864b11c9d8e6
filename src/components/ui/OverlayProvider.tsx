import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useMemo, useState, type ReactNode } from 'react';

import { SnackbarContext } from './overlayContexts';
import { Snackbar, type SnackbarContent } from './Snackbar';

/** Hosts sheets and the snackbar. Their content sees only the providers above this one. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [content, setContent] = useState<SnackbarContent | null>(null);
  const controls = useMemo(
    () => ({ showSnackbar: setContent, dismissSnackbar: () => setContent(null) }),
    [],
  );
  return (
    <SnackbarContext value={controls}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      {content && <Snackbar content={content} onDismiss={controls.dismissSnackbar} />}
    </SnackbarContext>
  );
}
