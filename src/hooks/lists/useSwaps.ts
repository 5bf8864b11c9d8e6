import { useMutation, useQuery } from '@tanstack/react-query';

import {
  applySwapPlan,
  createSwap,
  getSwapOptions,
  undoSwap,
  undoSwapPlan,
  type CreateSwapRequest,
} from '@/api/generated';
import { zSwapOptions } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

import { useRunAnalysis } from './useAnalyseList';
import { retryLostResponseOnce, useListRequest } from './useListRequest';
import { useListSync } from './useListSync';

/** An item, and the food or product that replaces it. */
export type SwapChoice = Omit<CreateSwapRequest, 'id'>;

/** Returns the swaps for every unpurchased item. They are fetched again when the list changes. */
export function useSwapOptions(listId: string, { enabled = true } = {}) {
  const sync = useListSync();
  return useQuery({
    queryKey: ['swapOptions', listId],
    queryFn: async ({ signal }) => {
      await sync.flush();
      return callApi(getSwapOptions({ path: { listId }, signal }));
    },
    enabled,
    meta: { cacheSchema: zSwapOptions },
  });
}

/** Returns a function that sends a swap or an undo, then analyses the list again. */
function useSwapRequest() {
  const runListRequest = useListRequest();
  const runAnalysis = useRunAnalysis();
  return <Result>(listId: string, request: () => Promise<{ data: Result }>) =>
    runListRequest(listId, async () => {
      const result = await retryLostResponseOnce(() => callApi(request()));
      // The swap stands if the analysis fails: the report then shows as stale.
      await runAnalysis(listId).catch(() => {});
      return result;
    });
}

function buildSwapRequest(id: string, { itemId, foodId, productId }: SwapChoice) {
  return { id, itemId, foodId, productId };
}

export function useSwapItem(listId: string) {
  const sendSwapRequest = useSwapRequest();
  const { createUuid } = useListSync();
  return useMutation({
    mutationFn: (choice: SwapChoice) => {
      const body = buildSwapRequest(createUuid(), choice);
      return sendSwapRequest(listId, () => createSwap({ path: { listId }, body }));
    },
  });
}

export function useUndoSwap(listId: string) {
  const sendSwapRequest = useSwapRequest();
  return useMutation({
    mutationFn: (swapId: string) =>
      sendSwapRequest(listId, () => undoSwap({ path: { listId, swapId } })),
  });
}

export function useApplySwapPlan(listId: string) {
  const sendSwapRequest = useSwapRequest();
  const { createUuid } = useListSync();
  return useMutation({
    mutationFn: (choices: SwapChoice[]) => {
      const swaps = choices.map((choice) => buildSwapRequest(createUuid(), choice));
      const body = { id: createUuid(), swaps };
      return sendSwapRequest(listId, () => applySwapPlan({ path: { listId }, body }));
    },
  });
}

export function useUndoSwapPlan(listId: string) {
  const sendSwapRequest = useSwapRequest();
  return useMutation({
    mutationFn: (planId: string) =>
      sendSwapRequest(listId, () => undoSwapPlan({ path: { listId, planId } })),
  });
}
