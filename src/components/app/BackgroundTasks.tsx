import { useUserRefresh } from '@/hooks/account/useUserRefresh';
import { useProductBackgroundTasks } from '@/hooks/products/useProductBackgroundTasks';
import { useRecipeBackgroundTasks } from '@/hooks/recipes/useRecipeBackgroundTasks';

/** Mounted for as long as a user is signed in. */
export function BackgroundTasks(): null {
  useUserRefresh();
  useProductBackgroundTasks();
  useRecipeBackgroundTasks();
  return null;
}
