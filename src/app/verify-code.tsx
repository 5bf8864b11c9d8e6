import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VerifyCodeScreen } from '@/components/auth/VerifyCodeScreen';

export default function VerifyCodeRoute(): ReactNode {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <VerifyCodeScreen email={email} /> : <Redirect href="/sign-in" />;
}
