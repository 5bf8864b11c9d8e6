import { useMutation } from '@tanstack/react-query';

import type { ShoppingList } from '@/api/generated';
import { retryMalformedOnce } from '@/api/request';
import { useServices } from '@/services/context';

import { useListSync } from './useListSync';

/** Returns a function that analyses a list and stores its report. */
export function useRunAnalysis(): (listId: string) => Promise<ShoppingList> {
  const sync = useListSync();
  const { analysis } = useServices();
  return async (listId) => {
    await sync.flush();
    return sync.storeListFrom(() => retryMalformedOnce(() => analysis.analyseList(listId)));
  };
}

export function useAnalyseList(listId: string) {
  const runAnalysis = useRunAnalysis();
  return useMutation({ mutationFn: () => runAnalysis(listId) });
}
