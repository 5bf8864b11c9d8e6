import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Food } from '@/api/generated';
import {
  BottomSheet,
  EmptyState,
  ErrorState,
  FoodTile,
  GradeBadge,
  LeafScene,
  ListRow,
  RowGroup,
  SearchField,
  SkeletonRows,
} from '@/components/ui';
import { useFoodSearch } from '@/hooks/lists/useFoods';
import { useFormat } from '@/hooks/useFormat';

interface FoodPickerSheetProps {
  isOpen?: boolean;
  title?: string;
  initialQuery?: string;
  /** The caller closes the sheet. */
  onSelect: (food: Food) => void;
  onClose: () => void;
}

export function FoodPickerSheet({
  isOpen,
  title,
  initialQuery = '',
  onSelect,
  onClose,
}: FoodPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isFullHeight
      isOpen={isOpen}
      title={title ?? t('lists.picker.foodTitle')}
      onClose={onClose}
    >
      <FoodSearch initialQuery={initialQuery} onSelect={onSelect} />
    </BottomSheet>
  );
}

interface FoodSearchProps {
  initialQuery: string;
  onSelect: (food: Food) => void;
}

function FoodSearch({ initialQuery, onSelect }: FoodSearchProps): ReactNode {
  const { t } = useTranslation();
  const [query, setQuery] = useState(initialQuery);
  return (
    <>
      <SearchField
        autoFocus={initialQuery === ''}
        label={t('lists.picker.foodSearch')}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <EmptyState
          art={<LeafScene illustration="magnifying-glass-tilted-left" height={120} />}
          title={t('lists.picker.foodSearch')}
          message={t('lists.picker.foodHint')}
        />
      ) : (
        <FoodResults query={query} onSelect={onSelect} />
      )}
    </>
  );
}

function FoodResults({
  query,
  onSelect,
}: {
  query: string;
  onSelect: (food: Food) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatIntensity } = useFormat();
  const { data: foods, error, isPaused, refetch } = useFoodSearch(query);

  if (error || isPaused) return <ErrorState error={error} onRetry={refetch} />;
  if (!foods) return <SkeletonRows />;
  if (foods.length === 0) {
    return (
      <EmptyState
        art={<LeafScene illustration="basket" height={120} />}
        title={t('lists.picker.noFoodTitle')}
        message={t('lists.picker.noFoodMessage')}
      />
    );
  }
  return (
    <RowGroup>
      {foods.map((food) => (
        <ListRow
          key={food.id}
          leading={<FoodTile illustration={food.illustration} />}
          title={food.name}
          subtitle={food.co2Kg === null ? t('common.notEstimated') : formatIntensity(food.co2Kg)}
          trailing={food.grade && <GradeBadge grade={food.grade} />}
          onPress={() => onSelect(food)}
        />
      ))}
    </RowGroup>
  );
}
