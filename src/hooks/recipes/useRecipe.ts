import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { isApiError } from '@/api/errors';
import {
  addRecipeToList,
  deleteRecipe,
  updateRecipe,
  type AddRecipeToListRequest,
  type UpdateRecipeRequest,
} from '@/api/generated';
import { callApi } from '@/api/request';
import { retryLostResponseOnce, useListRequest } from '@/hooks/lists/useListRequest';
import { useServices } from '@/services/context';

import { getRecipeQuery, recipeKeys, storeRecipe } from './queries';

/** Returns a recipe that was opened before at once, also offline. */
export function useRecipe(recipeId: string) {
  const { data, error, refetch } = useQuery(getRecipeQuery(recipeId));
  return {
    recipe: isApiError(error, 'notFound') ? undefined : data,
    error,
    retry: () => void refetch(),
  };
}

export function useUpdateRecipe(recipeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    // Quick successive choices reach the server in order.
    scope: { id: recipeId },
    mutationFn: (body: UpdateRecipeRequest) => callApi(updateRecipe({ path: { recipeId }, body })),
    onSuccess: (recipe) => storeRecipe(queryClient, recipe),
  });
}

export function useDeleteRecipe(recipeId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => callApi(deleteRecipe({ path: { recipeId } })),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: recipeKeys.allPages }),
  });
}

/** Sending the same selection again, as after a lost response, adds it once. */
export function useAddRecipeToList(recipeId: string) {
  const { ids } = useServices();
  const runListRequest = useListRequest();
  const [mutationIds] = useState(() => new Map<string, string>());
  return useMutation({
    mutationFn: (selection: Omit<AddRecipeToListRequest, 'mutationId'>) => {
      const key = JSON.stringify(selection);
      const mutationId = mutationIds.get(key) ?? ids.createUuid();
      mutationIds.set(key, mutationId);
      const sendRequest = () =>
        callApi(addRecipeToList({ path: { recipeId }, body: { ...selection, mutationId } }));
      return runListRequest(selection.listId, () => retryLostResponseOnce(sendRequest));
    },
  });
}
