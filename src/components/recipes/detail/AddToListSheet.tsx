import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { Recipe, RecipeVariant } from '@/api/generated';
import { ListPickerSheet } from '@/components/lists/ListPickerSheet';
import {
  Banner,
  BottomSheet,
  Button,
  CheckMark,
  FoodTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Stepper,
  useSnackbar,
} from '@/components/ui';
import { MAX_SERVINGS, scaleQuantity } from '@/domain/recipes/recipe';
import { useAddRecipeToList } from '@/hooks/recipes/useRecipe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';

interface AddToListSheetProps {
  recipe: Recipe;
  variant: RecipeVariant;
  onClose: () => void;
}

export function AddToListSheet({ recipe, variant, onClose }: AddToListSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { mutate, isPending, error } = useAddRecipeToList(recipe.id);
  const [servings, setServings] = useState(recipe.servings);
  const [lineIndexes, setLineIndexes] = useState(() =>
    variant.ingredients.filter(({ isStaple }) => !isStaple).map(({ lineIndex }) => lineIndex),
  );
  const [isPickingList, setIsPickingList] = useState(false);

  function toggleLine(lineIndex: number): void {
    setLineIndexes(
      lineIndexes.includes(lineIndex)
        ? lineIndexes.filter((other) => other !== lineIndex)
        : [...lineIndexes, lineIndex],
    );
  }

  function addToList(list: { id: string; name: string }): void {
    setIsPickingList(false);
    const confirmAddition = () => {
      onClose();
      showSnackbar({
        message: t('recipes.addToList.added', { count: lineIndexes.length, list: list.name }),
        actionLabel: t('recipes.addToList.viewList'),
        onAction: () => router.push({ pathname: '/list/[id]', params: { id: list.id } }),
      });
    };
    mutate(
      { listId: list.id, level: variant.level, servings, lineIndexes },
      { onSuccess: confirmAddition },
    );
  }

  if (isPickingList)
    return <ListPickerSheet onSelect={addToList} onClose={() => setIsPickingList(false)} />;
  return (
    <BottomSheet
      title={t('recipes.addToList.title')}
      subtitle={`${recipe.title} · ${t(`recipes.levels.${variant.level}`)}`}
      onClose={onClose}
      footer={
        <>
          {error && (
            <Banner tone="error" icon="alert-circle-outline" message={getErrorMessage(error)} />
          )}
          <Button
            label={t('recipes.addToList.submit', { count: lineIndexes.length })}
            trailingIcon="chevron-forward"
            isDisabled={lineIndexes.length === 0}
            isLoading={isPending}
            onPress={() => setIsPickingList(true)}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          title={t('recipes.servings')}
          trailing={
            <Stepper
              value={servings}
              onChange={setServings}
              max={MAX_SERVINGS}
              accessibilityLabel={t('recipes.servings')}
            />
          }
        />
      </RowGroup>
      <SectionHeader variant="label" title={t('recipes.addToList.hint')} />
      <RowGroup>
        {variant.ingredients.map((ingredient) => {
          const isChecked = lineIndexes.includes(ingredient.lineIndex);
          return (
            <Pressable
              key={ingredient.lineIndex}
              role="checkbox"
              aria-checked={isChecked}
              onPress={() => toggleLine(ingredient.lineIndex)}
            >
              <ListRow
                leading={<FoodTile illustration={ingredient.illustration} />}
                title={ingredient.name}
                subtitle={formatAmount(
                  scaleQuantity(ingredient, servings / recipe.servings),
                  ingredient.unit,
                )}
                trailing={<CheckMark isChecked={isChecked} />}
              />
            </Pressable>
          );
        })}
      </RowGroup>
    </BottomSheet>
  );
}
