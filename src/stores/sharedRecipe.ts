import { create } from 'zustand';

import type { SharedContent } from '@/services/recipes/types';

/** Holds what another app has shared until the Recipes tab imports it. */
export const useSharedRecipeStore = create<{ content: SharedContent | null }>(() => ({
  content: null,
}));
