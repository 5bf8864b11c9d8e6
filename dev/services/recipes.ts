import type { RecipeServices } from '@/services/recipes/types';

export function createDevRecipeServices(): RecipeServices {
  return {};
}
