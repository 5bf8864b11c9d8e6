import { useStore } from 'zustand';

import type { ListSync } from '@/sync/listSync';
import type { SyncState } from '@/sync/state';

import { useUserScope } from '../account/userScope';

export function useListSync(): ListSync {
  return useUserScope().listSync;
}

export function useSyncState<Value>(selectValue: (state: SyncState) => Value): Value {
  return useStore(useListSync().store, selectValue);
}
