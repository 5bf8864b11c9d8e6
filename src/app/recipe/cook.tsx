import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { zRecipeLevel } from '@/api/generated/zod.gen';
import { CookScreen } from '@/components/recipes/cook/CookScreen';
import { RecipeLoader } from '@/components/recipes/RecipeLoader';

export default function CookRoute(): ReactNode {
  const { id, level } = useLocalSearchParams<{ id: string; level?: string }>();
  return (
    <RecipeLoader recipeId={id}>
      {(recipe) => (
        <CookScreen recipe={recipe} level={zRecipeLevel.catch(recipe.chosenLevel).parse(level)} />
      )}
    </RecipeLoader>
  );
}
