import { router, type Href } from 'expo-router';

import type { GuideSuggestion } from '@/api/generated';

export function buildSuggestionHref({ title, foodId }: GuideSuggestion): Href {
  return { pathname: '/guide/new', params: { query: title, foodId } };
}

export function openSuggestedGuide(suggestion: GuideSuggestion): void {
  router.push(buildSuggestionHref(suggestion));
}
