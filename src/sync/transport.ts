import { isAxiosError, type AxiosResponse } from 'axios';

import { ApiError, convertRequestError } from '@/api/errors';
import type { Client } from '@/api/generated/client';

import type { SyncStore } from './state';

/** Sends one SDK call. Throws an ApiError, of kind `unauthorized` once the sync has stopped. */
export type SendRequest = <Response extends AxiosResponse>(
  request: (client: Client) => Promise<Response>,
) => Promise<Response>;

interface TransportOptions {
  store: SyncStore;
  client: Client;
  getTime(): number;
  isRunning(): boolean;
}

export function createTransport(options: TransportOptions): SendRequest {
  const { store, client, getTime, isRunning } = options;

  // The server read its clock between sentAt and now, which bounds the offset on both sides.
  // An offset within the bounds is kept, so a slow response never degrades a good estimate.
  function updateClockOffset(response: AxiosResponse, sentAt: number): void {
    const serverTime = Date.parse(String(response.headers['x-server-time']));
    const currentOffsetMs = store.getState().clockOffsetMs;
    const clockOffsetMs = Math.min(
      Math.max(currentOffsetMs, serverTime - getTime()),
      serverTime - sentAt,
    );
    if (Number.isFinite(clockOffsetMs) && clockOffsetMs !== currentOffsetMs) {
      store.setState({ clockOffsetMs });
    }
  }

  function assertRunning(): void {
    if (!isRunning()) {
      throw new ApiError('unauthorized');
    }
  }

  return async (request) => {
    const sentAt = getTime();
    try {
      assertRunning();
      const response = await request(client);
      assertRunning();
      updateClockOffset(response, sentAt);
      return response;
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        updateClockOffset(error.response, sentAt);
      }
      throw convertRequestError(error);
    }
  };
}
