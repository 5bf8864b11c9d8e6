import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Recipe } from '@/api/generated';
import {
  ActionBar,
  Banner,
  Button,
  ListRow,
  NavigationBar,
  RowGroup,
  Screen,
  Stepper,
  TextField,
} from '@/components/ui';
import {
  RECIPE_LIMITS,
  recipeFormSchema,
  toRecipeForm,
  toUpdateRequest,
} from '@/domain/recipes/form';
import { MAX_SERVINGS } from '@/domain/recipes/recipe';
import { useDeleteRecipe, useUpdateRecipe } from '@/hooks/recipes/useRecipe';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { DeleteButton } from '../DeleteButton';
import { DiscardDialog } from '../DiscardDialog';
import { getRecipeHref } from '../navigation';
import { SourcePhoto } from '../SourcePhoto';
import { LineFields } from './LineFields';
import { StepFields } from './StepFields';

export function RecipeEditor({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isReview] = useState(recipe.needsReview);
  const deletion = useDeleteRecipe(recipe.id);
  const { mutate, isPending, isSuccess, error } = useUpdateRecipe(recipe.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recipeFormSchema),
    defaultValues: toRecipeForm(recipe),
  });
  const saveRecipe = handleSubmit((form) => mutate(toUpdateRequest(form)));
  const errorMessage = formState.errors.lines
    ? t('recipes.editor.linesRequired')
    : error && getErrorMessage(error);

  // Navigating after the render lets DiscardDialog release the screen first.
  useEffect(() => {
    if (isSuccess) router.dismissTo(getRecipeHref(recipe.id));
  }, [isSuccess, recipe.id]);

  return (
    <Screen
      isForm
      header={
        <>
          <NavigationBar
            backIcon="close"
            title={t(isReview ? 'recipes.editor.reviewTitle' : 'recipes.editor.title')}
          >
            {isReview && <DeleteButton subject="recipe" deletion={deletion} />}
          </NavigationBar>
          {recipe.sourceType === 'image' && recipe.imagePath && (
            <SourcePhoto imagePath={recipe.imagePath} />
          )}
        </>
      }
      footer={
        <ActionBar>
          {errorMessage && (
            <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />
          )}
          <Button
            label={t('recipes.editor.save')}
            isLoading={isPending}
            onPress={() => void saveRecipe()}
          />
        </ActionBar>
      }
    >
      {isReview && (
        <Banner tone="info" icon="eye-outline" message={t('recipes.editor.reviewMessage')} />
      )}
      <Controller
        control={control}
        name="title"
        render={({ field: { ref, value, onChange }, fieldState }) => (
          <TextField
            ref={ref}
            label={t('recipes.editor.name')}
            maxLength={RECIPE_LIMITS.titleLength}
            value={value}
            onChangeText={onChange}
            error={fieldState.error && t('recipes.editor.titleRequired')}
          />
        )}
      />
      <RowGroup>
        <ListRow
          title={t('recipes.servings')}
          subtitle={t('recipes.editor.servingsHint')}
          trailing={
            <Controller
              control={control}
              name="servings"
              render={({ field }) => (
                <Stepper
                  value={field.value}
                  onChange={field.onChange}
                  max={MAX_SERVINGS}
                  accessibilityLabel={t('recipes.servings')}
                />
              )}
            />
          }
        />
      </RowGroup>
      <LineFields control={control} />
      <StepFields control={control} />
      <DiscardDialog
        hasChanges={formState.isDirty && !isSuccess && (deletion.isIdle || deletion.isError)}
      />
    </Screen>
  );
}
