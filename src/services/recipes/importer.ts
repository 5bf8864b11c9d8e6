import { importRecipe } from '@/api/generated';
import { callApi } from '@/api/request';

import type { RecipeImporter } from './types';

const UPLOAD_TIMEOUT_MS = 60_000;

export const httpRecipeImporter: RecipeImporter = {
  importRecipe: (id, source) =>
    callApi(
      'jpeg' in source
        ? // The generated client types the JSON body only, so the serializer supplies the bytes.
          importRecipe({
            query: { id },
            body: {},
            bodySerializer: () => source.jpeg,
            headers: { 'Content-Type': 'image/jpeg' },
            timeout: UPLOAD_TIMEOUT_MS,
          })
        : importRecipe({ query: { id }, body: source }),
    ),
};
