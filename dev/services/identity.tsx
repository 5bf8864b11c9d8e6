import axios from 'axios';
import { Platform } from 'react-native';

import type { IdentityProvider } from '@/api/generated';
import { Button } from '@/components/ui';
import type { IdentityClient, IdentityServices, NativeCredential } from '@/services/identity/types';

import { getDevApiUrl } from './apiUrl';

/** Takes tokens from the dev server's issuer, which the real verifier then checks. */
function createStandInClient(provider: IdentityProvider, label: string): IdentityClient {
  return {
    provider,
    Button: ({ onPress }) => (
      <Button variant="secondary" icon={`logo-${provider}`} label={label} onPress={onPress} />
    ),
    requestCredential: async (nonce) => {
      const url = `${getDevApiUrl()}/dev/identity-tokens/${provider}`;
      return (await axios.post<NativeCredential>(url, null, { params: { nonce } })).data;
    },
  };
}

export function createDevIdentityServices(): IdentityServices {
  const google = createStandInClient('google', 'Google');
  const apple = createStandInClient('apple', 'Apple');
  return { clients: Platform.OS === 'android' ? [google] : [apple, google] };
}
