import type { ItemSuggestion } from '@/api/generated';

import { normalizeSearchText } from '../searchText';

export type SuggestionIndex = { searchText: string; suggestion: ItemSuggestion }[];

export function indexSuggestions(suggestions: ItemSuggestion[]): SuggestionIndex {
  return suggestions.map((suggestion) => ({
    searchText: normalizeSearchText(suggestion.name),
    suggestion,
  }));
}

/**
 * Returns up to `limit` names with a word that starts with `text`, ignoring case and accents:
 * the user's earlier items, then names that start with `text`, then the rest.
 * Empty text gives the earlier items.
 */
export function findSuggestions(index: SuggestionIndex, text: string, limit: number) {
  const query = normalizeSearchText(text);
  const matches = index.filter(({ searchText }) => ` ${searchText}`.includes(` ${query}`));
  const earlierMatches = matches.filter(({ suggestion }) => suggestion.isEarlierItem);
  const prefixMatches = matches
    .filter(({ searchText }) => searchText.startsWith(query))
    .sort((first, second) => first.searchText.length - second.searchText.length);
  const ranked = query ? [...earlierMatches, ...prefixMatches, ...matches] : earlierMatches;
  return [...new Set(ranked)].slice(0, limit).map(({ suggestion }) => suggestion);
}
