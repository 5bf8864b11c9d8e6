import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/services/context';
import { useSharedRecipeStore } from '@/stores/sharedRecipe';

/** Runs for as long as a user is signed in, whichever screen is open. */
export function useRecipeBackgroundTasks(): void {
  const { recipes } = useServices();
  useEffect(
    () =>
      recipes.subscribeToShares((content) => {
        useSharedRecipeStore.setState({ content });
        // Over a pushed screen, navigate would mount the tabs again, and both copies would import.
        if (router.canDismiss()) router.dismissTo('/recipes');
        else router.navigate('/recipes');
      }),
    [recipes],
  );
}
