import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Recipe, RecipeLevel } from '@/api/generated';
import {
  ActionBar,
  Button,
  IconButton,
  NavigationBar,
  OfflineBanner,
  Row,
  Screen,
  SectionHeader,
  Text,
  useSnackbar,
} from '@/components/ui';
import { getSiteName, getVariant } from '@/domain/recipes/recipe';
import { useDeleteRecipe, useUpdateRecipe } from '@/hooks/recipes/useRecipe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';

import { DeleteButton } from '../DeleteButton';
import { getEditorHref } from '../navigation';
import { AddToListSheet } from './AddToListSheet';
import { IngredientList } from './IngredientList';
import { Method } from './Method';
import { RecipeHeader } from './RecipeHeader';
import { VariantSelector } from './VariantSelector';
import { VariantSummary } from './VariantSummary';

export function RecipeScreen({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { browser } = useServices();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const deletion = useDeleteRecipe(recipe.id);
  const { mutate: updateRecipe, variables: lastUpdate } = useUpdateRecipe(recipe.id);
  const [isAddingToList, setIsAddingToList] = useState(false);
  // The last choice shows at once, and stays usable for Cook Mode if it could not be saved.
  const level = lastUpdate?.chosenLevel ?? recipe.chosenLevel;
  const variant = getVariant(recipe, level);
  const { id, sourceUrl } = recipe;

  function chooseLevel(chosenLevel: RecipeLevel): void {
    const showError = (error: Error) =>
      showSnackbar({
        message: t('recipes.detail.choiceNotSaved', { reason: getErrorMessage(error) }),
      });
    updateRecipe({ chosenLevel }, { onError: showError });
  }

  const openEditor = () => router.push(getEditorHref(id));

  return (
    <Screen
      header={
        <NavigationBar title={t('recipes.detail.title')}>
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('recipes.editor.title')}
            onPress={openEditor}
          />
          <DeleteButton subject="recipe" deletion={deletion} />
        </NavigationBar>
      }
      footer={
        <ActionBar>
          <Row align="stretch">
            <Button
              variant="tonal"
              icon="add"
              label={t('recipes.addToList.action')}
              onPress={() => setIsAddingToList(true)}
              style={styles.action}
            />
            <Button
              icon="play"
              label={t('recipes.cook.title')}
              isDisabled={recipe.steps.length === 0}
              onPress={() => router.push({ pathname: '/recipe/cook', params: { id, level } })}
              style={styles.action}
            />
          </Row>
        </ActionBar>
      }
    >
      <OfflineBanner message={t('recipes.detail.offline')} />
      <RecipeHeader recipe={recipe} />
      <VariantSelector variants={recipe.variants} level={level} onChange={chooseLevel} />
      <VariantSummary recipe={recipe} variant={variant} onEdit={openEditor} />
      <SectionHeader title={t('recipes.ingredients')}>
        {variant.swaps.length > 0 && (
          <Text variant="small" weight="semibold" color="buttonFill" align="right">
            {t('recipes.detail.saving', {
              count: variant.swaps.length,
              amount: formatKg(variant.savedCo2Kg),
            })}
          </Text>
        )}
      </SectionHeader>
      <IngredientList ingredients={variant.ingredients} />
      <Method steps={variant.cookSteps} onEdit={openEditor} />
      {sourceUrl && (
        <Button
          variant="text"
          trailingIcon="open-outline"
          label={t('recipes.detail.viewSource', { site: getSiteName(sourceUrl) })}
          onPress={() => void browser.openUrl(sourceUrl)}
        />
      )}
      {isAddingToList && (
        <AddToListSheet
          recipe={recipe}
          variant={variant}
          onClose={() => setIsAddingToList(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
