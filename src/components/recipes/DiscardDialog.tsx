import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui';
import { useLeaveGuard } from '@/hooks/recipes/useLeaveGuard';

/** Asks before the user leaves a screen with unsaved text. */
export function DiscardDialog({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { t } = useTranslation();
  const { isConfirming, cancelNavigation, confirmNavigation } = useLeaveGuard(hasChanges);
  return (
    <ConfirmDialog
      isDestructive
      isOpen={isConfirming}
      title={t('recipes.discard.title')}
      message={t('recipes.discard.message')}
      confirmLabel={t('recipes.discard.confirm')}
      cancelLabel={t('recipes.discard.cancel')}
      onConfirm={confirmNavigation}
      onCancel={cancelNavigation}
    />
  );
}
