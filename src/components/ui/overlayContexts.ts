import { createContext, use } from 'react';

import type { SnackbarContent } from './Snackbar';

interface SnackbarControls {
  /** Replaces the snackbar that is showing, if any. */
  showSnackbar: (content: SnackbarContent) => void;
  dismissSnackbar: () => void;
}

export const SnackbarContext = createContext<SnackbarControls | null>(null);

export function useSnackbar(): SnackbarControls {
  const controls = use(SnackbarContext);
  if (!controls) throw new Error('useSnackbar was called outside OverlayProvider');
  return controls;
}

/** True inside a sheet that is still sliding in. */
export const SheetOpeningContext = createContext(false);

/** Adds its argument, 1 or -1, to the number of open sheets. */
export const SheetCountContext = createContext<(change: number) => void>(() => {});

/** Receives the height of the action bar without its bottom inset, which the snackbar must clear. */
export const ActionBarHeightContext = createContext<(height: number) => void>(() => {});
