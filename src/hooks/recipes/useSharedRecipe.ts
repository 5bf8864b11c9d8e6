import { useEffect, useEffectEvent } from 'react';

import { toSharedSource } from '@/domain/recipes/recipe';
import { useSharedRecipeStore } from '@/stores/sharedRecipe';

import type { ImportSource } from './useRecipeImports';

/** Calls `onReceive` once for each link, text or image that another app has shared. */
export function useSharedRecipe(onReceive: (source: ImportSource) => void): void {
  const content = useSharedRecipeStore((state) => state.content);
  const handleReceive = useEffectEvent(onReceive);
  useEffect(() => {
    if (content) {
      useSharedRecipeStore.setState({ content: null });
      handleReceive('text' in content ? toSharedSource(content.text) : content);
    }
  }, [content]);
}
