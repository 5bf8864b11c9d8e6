import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ItemView } from '@/domain/lists/views';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { motion } from '@/theme';

import { useUndoOffer } from './useUndoOffer';

interface CheckOff {
  /** Items that were just checked, and have yet to move to the purchased section. */
  heldItemIds: string[];
  setPurchased: (item: ItemView, isPurchased: boolean) => void;
}

/** Writes a check-off at once, offers Undo, and delays only the row's move. */
export function useCheckOff(): CheckOff {
  const { t } = useTranslation();
  const writes = useListWrites();
  const offerUndo = useUndoOffer();
  const [heldItemIds, setHeldItemIds] = useState<string[]>([]);

  // Each check-off restarts the delay, so rows do not move under a quick series of taps.
  useEffect(() => {
    if (heldItemIds.length === 0) return;
    const timeoutId = setTimeout(() => setHeldItemIds([]), motion.checkOffDelayMs);
    return () => clearTimeout(timeoutId);
  }, [heldItemIds]);

  const setPurchased = useCallback(
    (item: ItemView, isPurchased: boolean) => {
      writes.setPurchased(item, isPurchased);
      if (!isPurchased) return;
      setHeldItemIds((itemIds) => [...itemIds, item.id]);
      offerUndo(t('lists.row.checked', { name: item.name }), () =>
        writes.setPurchased(item, false),
      );
    },
    [offerUndo, t, writes],
  );

  return { heldItemIds, setPurchased };
}
