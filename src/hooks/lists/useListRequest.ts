import { isApiError } from '@/api/errors';

import { useListSync } from './useListSync';

/**
 * Returns a function that runs a request which reads or changes a list on the server.
 * It sends the queued writes first, and fetches the list afterwards.
 */
export function useListRequest() {
  const sync = useListSync();
  return async <Result>(listId: string, request: () => Promise<Result>): Promise<Result> => {
    await sync.flush();
    try {
      const result = await request();
      await sync.refreshList(listId);
      return result;
    } catch (error) {
      // The server may have committed the change, or refused it because the list has changed.
      void sync.refreshList(listId);
      throw error;
    }
  };
}

/** Repeats a request that is safe to replay if its connection broke before the response. */
export async function retryLostResponseOnce<Result>(request: () => Promise<Result>) {
  try {
    return await request();
  } catch (error) {
    if (isApiError(error, 'offline')) {
      return request();
    }
    throw error;
  }
}
