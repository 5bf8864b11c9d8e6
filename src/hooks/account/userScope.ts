import { createContext, use } from 'react';

import type { KeyValueStorage } from '@/services/types';
import type { UserScope } from '@/stores/userScope';

export const UserScopeContext = createContext<UserScope | null>(null);

export function useUserScope(): UserScope {
  const scope = use(UserScopeContext);
  if (!scope) {
    throw new Error('useUserScope requires a UserScopeProvider');
  }
  return scope;
}

/** Returns storage that is separate for each user and is cleared on sign-out. */
export function useUserStorage(): KeyValueStorage {
  return useUserScope().storage;
}
