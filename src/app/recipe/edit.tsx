import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RecipeEditor } from '@/components/recipes/editor/RecipeEditor';
import { RecipeLoader } from '@/components/recipes/RecipeLoader';

export default function EditRecipeRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <RecipeLoader recipeId={id}>{(recipe) => <RecipeEditor recipe={recipe} />}</RecipeLoader>;
}
