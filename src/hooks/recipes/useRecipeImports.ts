import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { isApiError } from '@/api/errors';
import {
  deleteRecipeImport,
  getRecipeImport,
  getRecipeImports,
  type RecipeImport,
  type RecipeImports,
} from '@/api/generated';
import { callApi, retryMalformedOnce } from '@/api/request';
import { isImportInProgress } from '@/domain/recipes/recipe';
import { retryLostResponseOnce } from '@/hooks/lists/useListRequest';
import { useServices } from '@/services/context';

import { recipeKeys, storeRecipe } from './queries';

const POLL_INTERVAL_MS = 1000;

export type ImportSource = { url: string } | { text: string } | { imageUri: string };

function storeImport(queryClient: QueryClient, recipeImport: RecipeImport): void {
  if (recipeImport.recipe) storeRecipe(queryClient, recipeImport.recipe);
  void queryClient.invalidateQueries({ queryKey: recipeKeys.unfinishedImports });
}

/** With `replacedImportId`, a typed recipe takes the place and the photo of that failed import. */
export function useImportRecipe(replacedImportId?: string) {
  const queryClient = useQueryClient();
  const { recipes, ids } = useServices();
  return useMutation({
    mutationFn: async (source: ImportSource) => {
      const id = replacedImportId ?? ids.createUuid();
      const content =
        'imageUri' in source ? { jpeg: await recipes.photos.encodeJpeg(source.imageUri) } : source;
      return retryMalformedOnce(() =>
        retryLostResponseOnce(() => recipes.importer.importRecipe(id, content)),
      );
    },
    onSuccess: (recipeImport) => storeImport(queryClient, recipeImport),
    // After a timeout the server may still have saved the recipe.
    onError: () => void queryClient.invalidateQueries({ queryKey: recipeKeys.allPages }),
  });
}

/** Polls one photo import until it is done or has failed. */
export function useRecipeImport(importId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: recipeKeys.getImportKey(importId),
    queryFn: async ({ signal }) => {
      const recipeImport = await retryMalformedOnce(() =>
        callApi(getRecipeImport({ path: { importId }, signal })),
      );
      if (!isImportInProgress(recipeImport)) storeImport(queryClient, recipeImport);
      return recipeImport;
    },
    refetchInterval: ({ state }) =>
      state.data && isImportInProgress(state.data) && !isApiError(state.error, 'notFound')
        ? POLL_INTERVAL_MS
        : false,
  });
}

/** Returns the photo imports that are in progress or have failed, and polls while any is in progress. */
export function useUnfinishedImports(): RecipeImport[] {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: recipeKeys.unfinishedImports,
    queryFn: async ({ signal }) => {
      const previous = queryClient.getQueryData<RecipeImports>(recipeKeys.unfinishedImports);
      const current = await callApi(getRecipeImports({ signal }));
      const hasFinished = ({ id }: RecipeImport) =>
        !current.imports.some((other) => other.id === id);
      if (previous?.imports.some(hasFinished))
        void queryClient.invalidateQueries({ queryKey: recipeKeys.allPages });
      return current;
    },
    refetchInterval: ({ state }) =>
      state.data?.imports.some(isImportInProgress) ? 2 * POLL_INTERVAL_MS : false,
  });
  return data?.imports ?? [];
}

export function useDeleteRecipeImport(importId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callApi(deleteRecipeImport({ path: { importId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: recipeKeys.unfinishedImports }),
  });
}
