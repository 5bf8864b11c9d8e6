import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VerifyCodeScreen } from '@/components/auth/VerifyCodeScreen';

export default function VerifyCodeRoute(): ReactNode {
  const { email, linkToken } = useLocalSearchParams<{ email?: string; linkToken?: string }>();
  return email ? (
    <VerifyCodeScreen email={email} linkToken={linkToken} />
  ) : (
    <Redirect href="/sign-in" />
  );
}
