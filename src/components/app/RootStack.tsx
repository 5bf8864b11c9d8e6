import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useIsSignedIn } from '@/hooks/account/useCurrentUser';
import { useTheme } from '@/theme';

import { BackgroundTasks } from './BackgroundTasks';

/** Every route that requires sign-in. The first is where a signed-in user lands. */
const SIGNED_IN_ROUTES = [
  '(tabs)',
  'list/[id]',
  'instacart/[listId]',

  'scan',
  'product/[id]',
  'scan-history',
  'compare',

  'guide/[id]',
  'guide/new',

  'recipe/[id]',
  'recipe/import',
  'recipe/edit',
  'recipe/cook',

  'swaps',
  'purchases',

  'settings/index',
  'settings/region',
  'settings/never-suggest',
  'settings/credits',
  'how-we-estimate',
];

export function RootStack(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { colors } = useTheme();
  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.screenFill } }}
      >
        <Stack.Protected guard={isSignedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="verify-code" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <BackgroundTasks />}
    </>
  );
}
