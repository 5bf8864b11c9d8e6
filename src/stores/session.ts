import { create } from 'zustand';

import type { Session, User } from '@/api/generated';
import { zUser } from '@/api/generated/zod.gen';
import { readJson, writeJson } from '@/services/storage';
import type { Services } from '@/services/types';

const USER_KEY = 'session.user.v1';

type SessionServices = Pick<Services, 'storage' | 'tokenStore'>;

interface SessionState {
  /** Null when signed out. */
  token: string | null;
  /** Stays set after sign-out, so that closing screens can finish rendering. */
  user: User | null;
}

export const useSessionStore = create<SessionState>(() => ({ token: null, user: null }));

export async function restoreSession({ storage, tokenStore }: SessionServices): Promise<void> {
  const [token, user] = await Promise.all([
    tokenStore.getToken(),
    readJson(storage, USER_KEY, zUser),
  ]);
  // The iOS keychain survives a reinstall, so a token alone is not a session.
  if (token && user) {
    useSessionStore.setState({ token, user });
  }
}

export async function startSession(services: SessionServices, session: Session): Promise<void> {
  await services.tokenStore.setToken(session.token);
  await writeJson(services.storage, USER_KEY, session.user);
  useSessionStore.setState({ token: session.token, user: session.user });
}

export async function saveSessionUser({ storage }: SessionServices, user: User): Promise<void> {
  const session = useSessionStore.getState();
  if (session.token && session.user?.id === user.id) {
    useSessionStore.setState({ user });
    await writeJson(storage, USER_KEY, user);
  }
}

/** Forgets the session on this device. The user's cache and unsent writes stay in storage. */
export async function endSession({ storage, tokenStore }: SessionServices): Promise<void> {
  useSessionStore.setState({ token: null });
  await Promise.all([tokenStore.deleteToken(), storage.removeItem(USER_KEY)]);
}
