import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { zScanInput } from '@/api/generated/zod.gen';
import { useUserStorage } from '@/hooks/account/userScope';
import { readJson, writeJson } from '@/services/storage';
import type { KeyValueStorage } from '@/services/types';

import { productKeys } from './queryKeys';

const STORAGE_KEY = 'pendingScans.v1';

const pendingScanSchema = z.object({
  input: zScanInput,
  /** The list that the product joins once it is known. */
  listId: z.string().optional(),
  /** The server does not know the barcode. The scan stays until the user dismisses it. */
  isNotFound: z.boolean().optional(),
});

/** A scan that has not reached the server's history. */
export type PendingScan = z.infer<typeof pendingScanSchema>;

export interface PendingScanQueue {
  list(): Promise<PendingScan[]>;
  add(scan: PendingScan): Promise<void>;
  markNotFound(scanId: string): Promise<void>;
  /** Returns false if the scan had already left the queue. */
  remove(scanId: string): Promise<boolean>;
  clear(): Promise<void>;
}

// The user's query cache holds the queue in memory: storage is read once, then only written.
function buildQueueOptions(storage: KeyValueStorage) {
  return queryOptions({
    queryKey: productKeys.pendingScans,
    queryFn: async () => (await readJson(storage, STORAGE_KEY, z.array(pendingScanSchema))) ?? [],
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** Returns the pending scans, oldest first. */
export function usePendingScans(): PendingScan[] {
  return useQuery(buildQueueOptions(useUserStorage())).data ?? [];
}

export function usePendingScanQueue(): PendingScanQueue {
  const queryClient = useQueryClient();
  const storage = useUserStorage();
  const options = buildQueueOptions(storage);
  const loadScans = (): Promise<PendingScan[]> => queryClient.ensureQueryData(options);

  /** Applies `change` atomically, and returns the scans from before it. */
  async function updateScans(
    change: (scans: PendingScan[]) => PendingScan[],
  ): Promise<PendingScan[]> {
    await loadScans();
    const previousScans = queryClient.getQueryData(options.queryKey) ?? [];
    const scans = change(previousScans);
    queryClient.setQueryData(options.queryKey, scans);
    await writeJson(storage, STORAGE_KEY, scans);
    return previousScans;
  }

  return {
    list: loadScans,
    add: async (scan) => void (await updateScans((scans) => [...scans, scan])),
    markNotFound: async (scanId) =>
      void (await updateScans((scans) =>
        scans.map((scan) => (scan.input.id === scanId ? { ...scan, isNotFound: true } : scan)),
      )),
    remove: async (scanId) => {
      const previousScans = await updateScans((scans) =>
        scans.filter(({ input }) => input.id !== scanId),
      );
      return previousScans.some(({ input }) => input.id === scanId);
    },
    clear: async () => void (await updateScans(() => [])),
  };
}
