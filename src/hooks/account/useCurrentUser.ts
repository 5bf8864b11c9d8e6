import type { User } from '@/api/generated';
import { useSessionStore } from '@/stores/session';

/** Returns the user on a screen that requires sign-in. */
export function useCurrentUser(): User {
  const user = useSessionStore((session) => session.user);
  if (!user) {
    throw new Error('useCurrentUser was called before sign-in');
  }
  return user;
}

/** Returns the user, or null when signed out. */
export function useOptionalUser(): User | null {
  return useSessionStore((session) => (session.token ? session.user : null));
}

export function useIsSignedIn(): boolean {
  return useSessionStore((session) => session.token !== null);
}
