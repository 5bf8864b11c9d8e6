import { z } from 'zod';

import { zListSummary, zShoppingList } from '@/api/generated/zod.gen';
import { writeSchema } from '@/domain/lists/writes';
import { readJson, writeJson } from '@/services/storage';
import type { KeyValueStorage } from '@/services/types';

import type { SyncState } from './state';

const WRITES_KEY = 'sync.v1.writes';
const SUMMARIES_KEY = 'sync.v1.summaries';
const CLOCK_OFFSET_KEY = 'sync.v1.clockOffsetMs';
const SNAPSHOT_KEY_PREFIX = 'sync.v1.list.';

/** Bounds the time that start-up spends on parsing, and the space that old lists take. */
const MAX_RESTORED_SNAPSHOT_COUNT = 40;

const snapshotSchema = z.object({ list: zShoppingList, etag: z.string().nullable() });

// One invalid entry must not discard the other writes.
const writesSchema = z.array(writeSchema.nullable().catch(null));

type PersistedState = Pick<SyncState, 'writes' | 'summaries' | 'snapshots' | 'clockOffsetMs'>;

async function readSnapshots(storage: KeyValueStorage): Promise<SyncState['snapshots']> {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(SNAPSHOT_KEY_PREFIX));
  const snapshots = await Promise.all(keys.map((key) => readJson(storage, key, snapshotSchema)));
  return Object.fromEntries(
    snapshots.flatMap((snapshot) => (snapshot ? [[snapshot.list.id, snapshot]] : [])),
  );
}

export async function readState(storage: KeyValueStorage): Promise<PersistedState> {
  const [writes = [], summaries = null, clockOffsetMs = 0, snapshots] = await Promise.all([
    readJson(storage, WRITES_KEY, writesSchema),
    readJson(storage, SUMMARIES_KEY, z.array(zListSummary)),
    readJson(storage, CLOCK_OFFSET_KEY, z.number()),
    readSnapshots(storage),
  ]);
  return { writes: writes.filter((write) => write !== null), summaries, clockOffsetMs, snapshots };
}

/** Returns the snapshots of the most recently changed lists and of the lists that have writes. */
export function selectSnapshotsToKeep({
  snapshots,
  writes,
}: PersistedState): SyncState['snapshots'] {
  const writtenIds = new Set(writes.map((write) => write.listId));
  return Object.fromEntries(
    Object.values(snapshots)
      .filter((snapshot) => snapshot !== undefined)
      .sort((first, second) => Date.parse(second.list.updatedAt) - Date.parse(first.list.updatedAt))
      .filter(({ list }, index) => index < MAX_RESTORED_SNAPSHOT_COUNT || writtenIds.has(list.id))
      .map((snapshot) => [snapshot.list.id, snapshot]),
  );
}

/**
 * Stores the parts of `state` that differ from `previous`. Storage applies operations in order,
 * and the writes go last, so an acknowledged write leaves the disk after its snapshot arrives there.
 */
export async function writeStateChanges(
  storage: KeyValueStorage,
  state: PersistedState,
  previous: PersistedState,
): Promise<void> {
  const listIds = Object.keys({ ...previous.snapshots, ...state.snapshots });
  const entries: [key: string, value: unknown, previousValue: unknown][] = [
    ...listIds.map((id): [string, unknown, unknown] => [
      SNAPSHOT_KEY_PREFIX + id,
      state.snapshots[id],
      previous.snapshots[id],
    ]),
    [SUMMARIES_KEY, state.summaries, previous.summaries],
    [CLOCK_OFFSET_KEY, state.clockOffsetMs, previous.clockOffsetMs],
    [WRITES_KEY, state.writes, previous.writes],
  ];
  await Promise.all(
    entries
      .filter(([, value, previousValue]) => value !== previousValue)
      .map(([key, value]) =>
        value === undefined ? storage.removeItem(key) : writeJson(storage, key, value),
      ),
  );
}
