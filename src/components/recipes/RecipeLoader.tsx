import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '@/api/generated';
import { ErrorState, NavigationBar, Screen, Skeleton, SkeletonRows } from '@/components/ui';
import { useRecipe } from '@/hooks/recipes/useRecipe';
import { radii } from '@/theme';

interface RecipeLoaderProps {
  recipeId: string;
  children: (recipe: Recipe) => ReactNode;
}

/** Shows the loading and error states of a screen that needs one recipe. */
export function RecipeLoader({ recipeId, children }: RecipeLoaderProps): ReactNode {
  const { t } = useTranslation();
  const { recipe, error, retry } = useRecipe(recipeId);
  if (recipe) return children(recipe);
  return (
    <Screen header={<NavigationBar title={t('recipes.detail.title')} />}>
      {error ? (
        <ErrorState error={error} onRetry={retry} />
      ) : (
        <>
          <Skeleton height={68} radius={radii.card} />
          <Skeleton height={104} radius={radii.card} />
          <SkeletonRows count={6} />
        </>
      )}
    </Screen>
  );
}
