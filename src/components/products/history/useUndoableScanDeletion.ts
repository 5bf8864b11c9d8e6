import { useTranslation } from 'react-i18next';

import { useSnackbar } from '@/components/ui';
import type { HistoryScanItem } from '@/domain/products/history';
import { useScanRemoval } from '@/hooks/products/useScanRemoval';
import { useErrorMessage } from '@/hooks/useErrorMessage';

/** Returns a function that deletes one row's scans and offers Undo. */
export function useUndoableScanDeletion(): (scans: HistoryScanItem['scans']) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { deleteScans, restoreScans } = useScanRemoval();

  function undoDeletion(scans: HistoryScanItem['scans']): void {
    restoreScans(scans).catch((error) =>
      showSnackbar({
        message: getErrorMessage(error),
        actionLabel: t('common.actions.retry'),
        onAction: () => undoDeletion(scans),
      }),
    );
  }

  return (scans) =>
    void deleteScans(scans).then(
      () =>
        showSnackbar({
          message: t('products.history.removed', { product: scans[0].product.name }),
          actionLabel: t('common.actions.undo'),
          onAction: () => undoDeletion(scans),
        }),
      (error) => showSnackbar({ message: getErrorMessage(error) }),
    );
}
