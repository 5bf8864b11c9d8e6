import { useQuery } from '@tanstack/react-query';

import { getCurrentUser, updateCurrentUser, type User } from '@/api/generated';
import { callApi } from '@/api/request';
import { useServices } from '@/services/context';
import type { Services } from '@/services/types';
import { saveSessionUser } from '@/stores/session';

async function refreshUser(services: Services, signal: AbortSignal): Promise<User> {
  const user = await callApi(getCurrentUser({ signal }));
  const { timeZone } = services.device.getLocale();
  await saveSessionUser(services, user);
  if (user.timeZone !== timeZone) {
    const updatedUser = await callApi(updateCurrentUser({ body: { timeZone }, signal }));
    await saveSessionUser(services, updatedUser);
  }
  return user;
}

/** Keeps the stored user, and the account's time zone, current on start, focus and reconnect. */
export function useUserRefresh(): void {
  const services = useServices();
  useQuery({ queryKey: ['currentUser'], queryFn: ({ signal }) => refreshUser(services, signal) });
}
