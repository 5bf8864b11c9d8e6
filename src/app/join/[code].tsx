import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinScreen } from '@/components/sharing/JoinScreen';
import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useSavePendingInvite } from '@/hooks/account/usePendingInvite';

function SignInRedirect({ code }: { code: string }): ReactNode {
  useSavePendingInvite(code);
  return <Redirect href="/sign-in" />;
}

export default function JoinRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return useIsSignedIn() ? <JoinScreen code={code} /> : <SignInRedirect code={code} />;
}
