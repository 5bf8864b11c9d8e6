import { useTranslation } from 'react-i18next';

import type { SwapOption } from '@/api/generated';
import { useSnackbar } from '@/components/ui';
import { useHideSwap, useRestoreHiddenSwap } from '@/hooks/lists/useHiddenSwaps';
import {
  useApplySwapPlan,
  useSwapItem,
  useUndoSwap,
  useUndoSwapPlan,
} from '@/hooks/lists/useSwaps';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';

import { useUndoOffer } from './useUndoOffer';

export interface SwapActions {
  /** A swap or its undo is running, including the analysis that follows it. */
  isPending: boolean;
  /** The food of the single swap that is running. */
  pendingFoodId: string | undefined;
  swapItem: (option: SwapOption, onSuccess: () => void) => void;
  applyPlan: (options: SwapOption[], onSuccess: () => void) => void;
  undoSwap: (swapId: string) => void;
  hideOption: (option: SwapOption) => void;
}

/** Returns the swap requests with their feedback. Call it in the screen, which outlives its sheets. */
export function useSwapActions(listId: string): SwapActions {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  const { haptics } = useServices();
  const { showSnackbar } = useSnackbar();
  const offerUndo = useUndoOffer();
  const getErrorMessage = useErrorMessage();
  const swap = useSwapItem(listId);
  const swapUndo = useUndoSwap(listId);
  const plan = useApplySwapPlan(listId);
  const planUndo = useUndoSwapPlan(listId);
  const hide = useHideSwap();
  const hideUndo = useRestoreHiddenSwap();

  function showError(error: unknown): void {
    showSnackbar({ message: getErrorMessage(error) });
  }

  function offerUndoRequest(message: string, undo: () => Promise<unknown>): void {
    offerUndo(message, () => void undo().catch(showError));
  }

  return {
    isPending: [swap, swapUndo, plan, planUndo].some((mutation) => mutation.isPending),
    pendingFoodId: swap.isPending ? swap.variables.foodId : undefined,
    swapItem: (option, onSuccess) => {
      swap.mutateAsync(option).then(({ id, co2BeforeKg, co2AfterKg }) => {
        haptics.playSuccess();
        onSuccess();
        const saving = formatCo2(co2BeforeKg - co2AfterKg);
        offerUndoRequest(t('lists.swap.done', { name: option.name, saving }), () =>
          swapUndo.mutateAsync(id),
        );
      }, showError);
    },
    applyPlan: (options, onSuccess) => {
      plan.mutateAsync(options).then(({ id, swaps }) => {
        haptics.playSuccess();
        onSuccess();
        const saving = formatCo2(
          swaps.reduce((sum, { co2BeforeKg, co2AfterKg }) => sum + co2BeforeKg - co2AfterKg, 0),
        );
        offerUndoRequest(t('lists.plan.done', { count: swaps.length, saving }), () =>
          planUndo.mutateAsync(id),
        );
      }, showError);
    },
    undoSwap: (swapId) => void swapUndo.mutateAsync(swapId).catch(showError),
    hideOption: ({ fromFoodId, foodId }) => {
      const foodPair = { fromFoodId, toFoodId: foodId };
      hide
        .mutateAsync(foodPair)
        .then(
          () => offerUndoRequest(t('lists.swap.hidden'), () => hideUndo.mutateAsync(foodPair)),
          showError,
        );
    },
  };
}
