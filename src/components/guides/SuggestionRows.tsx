import type { ReactNode } from 'react';

import type { GuideSuggestion } from '@/api/generated';
import { FoodTile, ListRow, RowGroup } from '@/components/ui';

interface SuggestionRowsProps {
  suggestions: GuideSuggestion[];
  onSelect: (suggestion: GuideSuggestion) => void;
}

export function SuggestionRows({ suggestions, onSelect }: SuggestionRowsProps): ReactNode {
  if (suggestions.length === 0) return null;
  return (
    <RowGroup>
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.foodId}
          hasChevron
          leading={<FoodTile illustration={suggestion.illustration} />}
          title={suggestion.title}
          accessibilityLabel={suggestion.title}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </RowGroup>
  );
}
