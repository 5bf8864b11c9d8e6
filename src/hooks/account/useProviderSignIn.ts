import { useMutation, useQuery } from '@tanstack/react-query';

import {
  createSignInNonce,
  listIdentityProviders,
  signInWithApple,
  signInWithGoogle,
  type PendingLink,
} from '@/api/generated';
import { callApi } from '@/api/request';
import { useServices } from '@/services/context';
import type { IdentityClient } from '@/services/identity/types';

import { useDeviceSettings, useStartSession } from './useStartSession';

const SIGN_IN_CALLS = { apple: signInWithApple, google: signInWithGoogle };
const MAX_DISPLAY_NAME_LENGTH = 40;

/** Returns the providers that both the device and the server support. */
export function useIdentityClients(): IdentityClient[] {
  const { clients } = useServices().identity;
  const { data } = useQuery({
    queryKey: ['identityProviders'],
    queryFn: ({ signal }) => callApi(listIdentityProviders({ signal })),
    enabled: clients.length > 0,
  });
  return clients.filter(({ provider }) => data?.providers.includes(provider));
}

/** Starts a session, or resolves to the link that an e-mail code must confirm first. */
export function useProviderSignIn() {
  const device = useDeviceSettings();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (client: IdentityClient): Promise<PendingLink | undefined> => {
      const { nonce } = await callApi(createSignInNonce());
      const credential = await client.requestCredential(nonce);
      if (!credential) return undefined;

      const displayName = credential.displayName?.slice(0, MAX_DISPLAY_NAME_LENGTH);
      const body = { ...credential, displayName, nonce, device };
      const { session, pendingLink } = await callApi(SIGN_IN_CALLS[client.provider]({ body }));
      if (session) await startSession(session);
      return pendingLink;
    },
  });
}
