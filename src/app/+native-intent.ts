/**
 * The iOS share extension opens the app with a link that is not a route. A running app ignores the
 * link, since useRecipeBackgroundTasks navigates when the shared content arrives.
 */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null {
  if (!path.includes('dataUrl=')) return path;
  return initial ? '/recipes' : null;
}
