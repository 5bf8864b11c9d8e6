import type { RecipeServices } from './types';

export function createRecipeServices(): RecipeServices {
  return {};
}
