import { useState } from 'react';

/** Shows the refresh indicator for a pull only, not for a query's background fetches. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  function onRefresh(): void {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }
  return { isRefreshing, onRefresh };
}
