import { router, type Href } from 'expo-router';

export function getRecipeHref(id: string): Href {
  return { pathname: '/recipe/[id]', params: { id } };
}

export function getEditorHref(id: string): Href {
  return { pathname: '/recipe/edit', params: { id } };
}

/** A recipe that was read from a photo opens in the editor until it is checked. */
export function getOpeningHref({ id, needsReview }: { id: string; needsReview: boolean }): Href {
  return needsReview ? getEditorHref(id) : getRecipeHref(id);
}

export function openImport(id?: string): void {
  router.push({ pathname: '/recipe/import', params: id ? { id } : {} });
}

export function returnToRecipes(): void {
  router.dismissTo('/recipes');
}
