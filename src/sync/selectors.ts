import { replaceEqualDeep } from '@tanstack/react-query';

import type { ShoppingList } from '@/api/generated';
import { applyWrites } from '@/domain/lists/applyWrites';
import { expandSummary, type Author } from '@/domain/lists/placeholders';
import type { ItemView, ListOverview, ListView } from '@/domain/lists/views';

import type { SyncState } from './state';

type Selector<Result> = (state: SyncState) => Result;

/** Recomputes only when the lists or writes change, and passes `compute` its previous result. */
function memoize<Result>(
  compute: (state: SyncState, previous?: Result) => Result,
): Selector<Result> {
  let cache: { inputs: unknown[]; result: Result } | undefined;
  return (state) => {
    const inputs = [state.snapshots, state.summaries, state.writes, state.isStalled];
    if (!cache || cache.inputs.some((input, index) => input !== inputs[index])) {
      cache = { inputs, result: compute(state, cache?.result) };
    }
    return cache.result;
  };
}

/** Returns `next`, reusing each equal part of `previous` so that unchanged rows do not render. */
function reuseEqualParts(previous: ListView | undefined, next: ListView): ListView {
  const previousItems = new Map(previous?.items.map((item) => [item.id, item]));
  const items = next.items.map((item) => replaceEqualDeep(previousItems.get(item.id), item));
  const hasSameItems =
    previous?.items.length === items.length &&
    items.every((item, index) => item === previous.items[index]);
  const list = replaceEqualDeep(previous, { ...next, items: previous?.items ?? items });
  return hasSameItems ? list : { ...list, items };
}

function getNewestList(state: SyncState, listId: string): ShoppingList | undefined {
  const snapshot = state.snapshots[listId]?.list;
  const summary = state.summaries?.find(({ id }) => id === listId);
  return summary && summary.version > (snapshot?.version ?? -1) ? expandSummary(summary) : snapshot;
}

export function createSelectors(getAuthor: () => Author) {
  const listSelectors = new Map<string, Selector<ListView | undefined>>();
  const lastSeenItems = new Map<string, ItemView>();

  function buildView(state: SyncState, listId: string, base: ShoppingList | undefined) {
    const writes = state.writes.filter((write) => write.listId === listId);
    return applyWrites(base, writes, { author: getAuthor(), isStalled: state.isStalled });
  }

  function selectList(state: SyncState, listId: string): ListView | undefined {
    const selector =
      listSelectors.get(listId) ??
      memoize<ListView | undefined>((current, previous) => {
        const list = buildView(current, listId, current.snapshots[listId]?.list);
        list?.items.forEach((item) => lastSeenItems.set(item.id, item));
        return list && reuseEqualParts(previous, list);
      });
    listSelectors.set(listId, selector);
    return selector(state);
  }

  /** Selects every list, most recently changed first. */
  const selectOverviews = memoize<ListOverview[]>((state, previous) => {
    const listIds = new Set([
      ...(state.summaries ?? []).map((summary) => summary.id),
      ...Object.keys(state.snapshots),
      ...state.writes.map((write) => write.listId),
    ]);
    const overviews = [...listIds]
      .flatMap((listId) => buildView(state, listId, getNewestList(state, listId)) ?? [])
      .map(({ items, ...overview }) => overview)
      .sort((first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt));
    return replaceEqualDeep(previous, overviews);
  });

  /** Returns `item` as it was last shown, which may be later than when the caller obtained it. */
  function getLastSeenItem(item: ItemView): ItemView {
    return lastSeenItems.get(item.id) ?? item;
  }

  return { selectList, selectOverviews, getLastSeenItem };
}

export function countUnsentWrites(state: SyncState): number {
  return state.writes.filter((write) => !write.isAcknowledged).length;
}
