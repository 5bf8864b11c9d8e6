import { useMutation } from '@tanstack/react-query';

import { sendSignInCode, verifySignInCode } from '@/api/generated';
import { callApi } from '@/api/request';

import { useDeviceSettings, useStartSession } from './useStartSession';

export function useSendSignInCode() {
  return useMutation({
    mutationFn: (email: string) => callApi(sendSignInCode({ body: { email } })),
  });
}

/** Exchanges the code passed to `mutate` for a session. */
export function useVerifySignInCode(email: string) {
  const device = useDeviceSettings();
  const startSession = useStartSession();
  return useMutation({
    mutationFn: async (code: string) =>
      startSession(await callApi(verifySignInCode({ body: { email, code, device } }))),
  });
}
