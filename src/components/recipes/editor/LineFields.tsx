import { useState, type ReactNode } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FoodPickerSheet } from '@/components/lists/FoodPickerSheet';
import {
  Button,
  Column,
  FoodTile,
  IconButton,
  IconTile,
  PressableScale,
  Row,
  SectionHeader,
} from '@/components/ui';
import {
  EMPTY_LINE,
  isIngredientText,
  RECIPE_LIMITS,
  type RecipeForm,
  type RecipeFormLine,
} from '@/domain/recipes/form';
import { sizes } from '@/theme';

import { GrowingField } from './GrowingField';

const TILE_SIZE = 48;

export function LineFields({ control }: { control: Control<RecipeForm> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  return (
    <>
      <SectionHeader title={t('recipes.ingredients')} detail={t('recipes.editor.foodHint')} />
      {fields.map(({ id }, index) => (
        <Controller
          key={id}
          control={control}
          name={`lines.${index}`}
          render={({ field }) => (
            <LineField
              line={field.value}
              number={index + 1}
              onChange={field.onChange}
              onRemove={() => remove(index)}
            />
          )}
        />
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('recipes.editor.addLine')}
        isDisabled={fields.length >= RECIPE_LIMITS.entryCount}
        onPress={() => append(EMPTY_LINE, { shouldFocus: false })}
      />
    </>
  );
}

interface LineFieldProps {
  line: RecipeFormLine;
  number: number;
  onChange: (line: RecipeFormLine) => void;
  onRemove: () => void;
}

function LineField({ line, number, onChange, onRemove }: LineFieldProps): ReactNode {
  const { t } = useTranslation();
  const [isPickingFood, setIsPickingFood] = useState(false);
  const isHeading = line.text.trim() !== '' && !isIngredientText(line.text);
  const isEdited = line.text !== line.savedText;
  const isMatchPending = !line.isFoodChosen && (isEdited || line.text === '');
  const food = isMatchPending ? null : line.food;

  function getHint(): string {
    if (isHeading) return t('recipes.editor.heading');
    if (isMatchPending) return t('recipes.editor.matchPending');
    return food ? t('recipes.editor.countedAs', { name: food.name }) : t('recipes.editor.noFood');
  }

  return (
    <Row align="flex-start">
      <PressableScale
        aria-label={t('recipes.editor.chooseFood', { number })}
        disabled={isHeading}
        onPress={() => setIsPickingFood(true)}
        style={styles.tile}
      >
        {food ? (
          <FoodTile illustration={food.illustration} size={TILE_SIZE} />
        ) : (
          <IconTile icon={isHeading ? 'list' : 'search'} size={TILE_SIZE} />
        )}
      </PressableScale>
      <Column isFlexible>
        <GrowingField
          label={t('recipes.editor.line', { number })}
          placeholder={t('recipes.editor.linePlaceholder')}
          autoFocus={line.savedText === '' && line.text === ''}
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          maxLength={RECIPE_LIMITS.lineLength}
          value={line.text}
          onChangeText={(text) => onChange({ ...line, text })}
          hint={getHint()}
          error={line.needsCheck && !isEdited ? t('recipes.editor.checkAmount') : undefined}
          trailing={
            <IconButton
              variant="plain"
              icon="close"
              accessibilityLabel={t('recipes.editor.removeLine', { number })}
              onPress={onRemove}
            />
          }
        />
      </Column>
      <FoodPickerSheet
        isOpen={isPickingFood}
        initialQuery={food?.name}
        onClose={() => setIsPickingFood(false)}
        onSelect={({ id, name, illustration }) => {
          onChange({ ...line, food: { id, name, illustration }, isFoodChosen: true });
          setIsPickingFood(false);
        }}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { height: sizes.control, justifyContent: 'center' },
});
