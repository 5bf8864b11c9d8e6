import type { ListWrites } from '@/sync/listWrites';

import { useUserScope } from '../account/userScope';

/** Returns every list and item write. They work offline, and their identities never change. */
export function useListWrites(): ListWrites {
  return useUserScope().listWrites;
}
