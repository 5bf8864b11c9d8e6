import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { SignInScreen } from '@/components/auth/SignInScreen';

export default function SignInRoute(): ReactNode {
  const isFocused = useIsFocused();
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <SignInScreen />
    </>
  );
}
