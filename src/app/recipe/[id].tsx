import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeScreen } from '@/components/recipes/detail/RecipeScreen';
import { RecipeLoader } from '@/components/recipes/RecipeLoader';

export default function RecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecipeLoader recipeId={id}>{(recipe) => <RecipeScreen recipe={recipe} />}</RecipeLoader>;
}
