import { isApiError } from '@/api/errors';
import type { ListChange, Write } from '@/domain/lists/writes';

import { getBackoffDelayMs } from './backoff';
import { sendWrite } from './sendWrite';
import { addNotice, type SyncStore } from './state';
import type { SendRequest } from './transport';

export interface WriteQueue {
  enqueue(listId: string, changes: ListChange[]): void;
  /** Sends the unsent writes in order, now. Rejects if one of them has to be retried. */
  flush(): Promise<void>;
  cancelRetry(): void;
}

interface WriteQueueOptions {
  store: SyncStore;
  sendRequest: SendRequest;
  createUuid(): string;
  getTime(): number;
  /** Called after each run of the queue with the lists that it wrote to. */
  onWritesSent(listIds: Set<string>): void;
}

export function createWriteQueue(options: WriteQueueOptions): WriteQueue {
  const { store, sendRequest } = options;
  let activeRun: Promise<void> | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function getNextWrite(): Write | undefined {
    const { isRestored, writes } = store.getState();
    return isRestored ? writes.find((write) => !write.isAcknowledged) : undefined;
  }

  function acknowledgeWrite(write: Write): void {
    store.setState(({ writes }) => ({
      writes: writes.map((other) => (other === write ? { ...write, isAcknowledged: true } : other)),
    }));
  }

  function rejectWrite(write: Write, error: unknown): void {
    store.setState(({ writes }) => ({ writes: writes.filter((other) => other !== write) }));
    addNotice(store, { type: 'writeRejected', write, error });
  }

  async function sendNextWrite(write: Write): Promise<void> {
    try {
      await sendRequest((client) => sendWrite(client, write));
      acknowledgeWrite(write);
    } catch (error) {
      if (write.type === 'deleteList' && isApiError(error, 'notFound')) {
        acknowledgeWrite(write);
      } else if (isApiError(error, 'rejected', 'notFound')) {
        rejectWrite(write, error);
      } else {
        throw error;
      }
    }
  }

  async function runQueue(firstWrite: Write): Promise<void> {
    const listIds = new Set<string>();
    try {
      for (let write: Write | undefined = firstWrite; write; write = getNextWrite()) {
        await sendNextWrite(write);
        listIds.add(write.listId);
        failureCount = 0;
      }
      store.setState({ isStalled: false });
    } catch (error) {
      store.setState({ isStalled: true });
      if (!isApiError(error, 'unauthorized')) {
        retryTimer = setTimeout(flushInBackground, getBackoffDelayMs(failureCount++));
      }
      throw error;
    } finally {
      activeRun = undefined;
      options.onWritesSent(listIds);
    }
  }

  function cancelRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = undefined;
  }

  async function flush(): Promise<void> {
    cancelRetry();
    const firstWrite = getNextWrite();
    if (firstWrite) {
      activeRun ??= runQueue(firstWrite);
      await activeRun;
    }
  }

  function flushInBackground(): void {
    // runQueue has recorded the failure and scheduled the retry.
    flush().catch(() => {});
  }

  function enqueue(listId: string, changes: ListChange[]): void {
    const { writes, clockOffsetMs } = store.getState();
    const lastWrite = writes.at(-1);
    // Times increase along the queue, so a later tap wins even if the device's clock goes back.
    const firstTime = Math.max(
      options.getTime() + clockOffsetMs,
      lastWrite ? Date.parse(lastWrite.changedAt) + 1 : 0,
    );
    const newWrites = changes.map((change, index) => ({
      ...change,
      listId,
      mutationId: options.createUuid(),
      changedAt: new Date(firstTime + index).toISOString(),
      isAcknowledged: false,
    }));
    store.setState({ writes: [...writes, ...newWrites] });
    if (retryTimer === undefined) {
      flushInBackground();
    }
  }

  return { enqueue, flush, cancelRetry };
}
