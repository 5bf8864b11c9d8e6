/** The iOS share extension opens the app with a link that is not a route. */
export function redirectSystemPath({ path }: { path: string }): string {
  return path.includes('dataUrl=') ? '/recipes' : path;
}
