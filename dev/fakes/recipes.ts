import type { RecipeServices } from '@/services/recipes/types';

export function createFakeRecipeServices(): RecipeServices {
  return {};
}
