import type { ReactNode } from 'react';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isCancelledResponse,
  isErrorWithCode,
  isSuccessResponse,
  statusCodes,
} from 'react-native-nitro-google-signin';

import type { IdentityClient, NativeCredential, ProviderButtonProps } from './types';

interface GoogleClientIds {
  webClientId: string;
  iosClientId?: string;
}

function GoogleButton({ isDark, onPress }: ProviderButtonProps): ReactNode {
  return (
    <GoogleSignInButton
      signInBehavior="none"
      size="wide"
      disabled={false}
      colorScheme={isDark ? 'dark' : 'light'}
      style={{ alignSelf: 'center' }}
      onPress={onPress}
    />
  );
}

async function requestCredential(
  clientIds: GoogleClientIds,
  nonce: string,
): Promise<NativeCredential | null> {
  GoogleOneTapSignIn.configure({ ...clientIds, nonce });
  try {
    await GoogleOneTapSignIn.checkPlayServices();
    // signIn() would restore a token on iOS that lacks the new nonce.
    const response = await GoogleOneTapSignIn.presentExplicitSignIn();
    if (isCancelledResponse(response)) return null;
    if (!isSuccessResponse(response)) {
      throw new Error(`Google sign-in ended with response type ${response.type}`);
    }
    return {
      identityToken: response.data.idToken,
      displayName: response.data.user.givenName ?? undefined,
    };
  } catch (error) {
    if (isErrorWithCode(error) && error.code === statusCodes.SIGN_IN_CANCELLED) return null;
    throw error;
  }
}

export function createGoogleClient(clientIds: GoogleClientIds): IdentityClient {
  return {
    provider: 'google',
    Button: GoogleButton,
    requestCredential: (nonce) => requestCredential(clientIds, nonce),
  };
}
