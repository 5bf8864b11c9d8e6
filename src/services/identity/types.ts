import type { ComponentType } from 'react';

import type { IdentityProvider, ProviderCredential } from '@/api/generated';

export type NativeCredential = Omit<ProviderCredential, 'nonce' | 'device'>;

export interface ProviderButtonProps {
  isDark: boolean;
  onPress: () => void;
}

export interface IdentityClient {
  provider: IdentityProvider;
  /** The provider's own button, which its brand rules require. */
  Button: ComponentType<ProviderButtonProps>;
  /** Shows the provider's dialog. Resolves to null if the user cancels. */
  requestCredential(nonce: string): Promise<NativeCredential | null>;
}

export interface IdentityServices {
  /** The providers that this device and build support, in display order. */
  clients: IdentityClient[];
}
