import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';

import { radii, sizes } from '@/theme/metrics';

import type { IdentityClient, NativeCredential, ProviderButtonProps } from './types';

function AppleButton({ isDark, onPress }: ProviderButtonProps): ReactNode {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={
        isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK
      }
      cornerRadius={radii.control}
      style={{ height: sizes.control }}
      onPress={onPress}
    />
  );
}

async function requestCredential(nonce: string): Promise<NativeCredential | null> {
  try {
    const credential = await signInAsync({
      nonce,
      requestedScopes: [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL],
    });
    if (!credential.identityToken || !credential.authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return {
      identityToken: credential.identityToken,
      authorizationCode: credential.authorizationCode,
      // Apple gives the name on the first sign-in only.
      displayName: credential.fullName?.givenName ?? undefined,
    };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export const appleClient: IdentityClient = {
  provider: 'apple',
  Button: AppleButton,
  requestCredential,
};
