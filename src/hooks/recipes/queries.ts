import { queryOptions, type QueryClient } from '@tanstack/react-query';

import { getRecipe, type Recipe } from '@/api/generated';
import { zRecipe } from '@/api/generated/zod.gen';
import { callApi } from '@/api/request';

export const recipeKeys = {
  allPages: ['recipes', 'pages'],
  unfinishedImports: ['recipes', 'imports'],
  getImportKey: (id: string) => ['recipes', 'import', id],
};

export function getRecipeQuery(recipeId: string) {
  return queryOptions({
    queryKey: ['recipes', 'detail', recipeId],
    queryFn: ({ signal }) => callApi(getRecipe({ path: { recipeId }, signal })),
    meta: { cacheSchema: zRecipe },
  });
}

/** Caches a recipe that the server has just returned, and refreshes the saved recipes. */
export function storeRecipe(queryClient: QueryClient, recipe: Recipe): void {
  queryClient.setQueryData(getRecipeQuery(recipe.id).queryKey, recipe);
  void queryClient.invalidateQueries({ queryKey: recipeKeys.allPages });
}
