export type RecipeServices = Record<string, never>;
