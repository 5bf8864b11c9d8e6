/** Runs for as long as a user is signed in, whichever screen is open. */
export function useRecipeBackgroundTasks(): void {}
