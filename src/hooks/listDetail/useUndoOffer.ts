import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui';

/** Returns a stable function that shows `message` in the snackbar with an Undo button. */
export function useUndoOffer(): (message: string, undo: () => void) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  return useCallback(
    (message, undo) =>
      showSnackbar({ message, actionLabel: t('common.actions.undo'), onAction: undo }),
    [showSnackbar, t],
  );
}
