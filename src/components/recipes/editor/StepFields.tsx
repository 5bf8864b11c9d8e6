import type { ReactNode } from 'react';
import { Controller, useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, SectionHeader } from '@/components/ui';
import { RECIPE_LIMITS, type RecipeForm } from '@/domain/recipes/form';

import { GrowingField } from './GrowingField';

export function StepFields({ control }: { control: Control<RecipeForm> }): ReactNode {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  return (
    <>
      <SectionHeader title={t('recipes.detail.method')} />
      {fields.map(({ id }, index) => (
        <Controller
          key={id}
          control={control}
          name={`steps.${index}.text`}
          render={({ field: { ref, value, onChange } }) => (
            <GrowingField
              ref={ref}
              isLabelHidden={false}
              label={t('recipes.editor.step', { number: index + 1 })}
              maxLength={RECIPE_LIMITS.stepLength}
              value={value}
              onChangeText={onChange}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  accessibilityLabel={t('recipes.editor.removeStep', { number: index + 1 })}
                  onPress={() => remove(index)}
                />
              }
            />
          )}
        />
      ))}
      <Button
        variant="secondary"
        size="medium"
        icon="add"
        label={t('recipes.editor.addStep')}
        isDisabled={fields.length >= RECIPE_LIMITS.entryCount}
        onPress={() => append({ text: '' })}
      />
    </>
  );
}
