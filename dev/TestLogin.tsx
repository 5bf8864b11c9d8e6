import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { zSession } from '@/api/generated/zod.gen';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import type { Services } from '@/services/types';
import { startSession } from '@/stores/session';

/** Floats over the sign-in screens, and signs in to the dev server's sample account. */
export function TestLogin({ services }: { services: Services }): ReactNode {
  const isSignedIn = useIsSignedIn();
  const [hasFailed, setHasFailed] = useState(false);

  async function signIn(): Promise<void> {
    const response = await fetch(`${services.api.baseUrl}/dev/sample-session`, { method: 'POST' });
    await startSession(services, zSession.parse(await response.json()));
    setHasFailed(false);
  }

  return isSignedIn ? null : (
    <Pressable
      role="button"
      hitSlop={8}
      style={styles.button}
      onPress={() => signIn().catch(() => setHasFailed(true))}
    >
      <Text style={styles.label}>{hasFailed ? 'Server not ready. Retry' : 'Test login'}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: (initialWindowMetrics?.insets.top ?? 0) + 12,
    right: 16,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 999,
    backgroundColor: '#CFEA8E',
  },
  label: { color: '#17261A', fontSize: 13, fontWeight: '600' },
});
