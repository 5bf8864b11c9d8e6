import { useMutation } from '@tanstack/react-query';

import { confirmProviderSignIn, sendSignInCode, verifySignInCode } from '@/api/generated';
import { callApi } from '@/api/request';

import { useDeviceSettings, useStartSession } from './useStartSession';

export function useSendSignInCode() {
  return useMutation({
    mutationFn: (email: string) => callApi(sendSignInCode({ body: { email } })),
  });
}

/** Exchanges the code passed to `mutate` for a session. `linkToken` names an identity to link. */
export function useVerifySignInCode(email: string, linkToken?: string) {
  const device = useDeviceSettings();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (code: string) => {
      const request = linkToken
        ? confirmProviderSignIn({ body: { linkToken, code, device } })
        : verifySignInCode({ body: { email, code, device } });
      await startSession(await callApi(request));
    },
  });
}
