import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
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

/** Cook Mode turns its steps with a swipe, which iOS 26 would take for its back gesture. */
const ROUTES_WITHOUT_BACK_GESTURE = ['recipe/cook'];

export function RootStack(): ReactNode {
  const isSignedIn = useIsSignedIn();
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  // The navigators draw this background behind their screens, where a transition reveals it.
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.screenFill },
  };
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.screenFill } }}
      >
        <Stack.Protected guard={isSignedIn}>
          {SIGNED_IN_ROUTES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              options={{ gestureEnabled: !ROUTES_WITHOUT_BACK_GESTURE.includes(name) }}
            />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
          <Stack.Screen name="verify-code" />
        </Stack.Protected>
      </Stack>
      {isSignedIn && <BackgroundTasks />}
    </ThemeProvider>
  );
}
