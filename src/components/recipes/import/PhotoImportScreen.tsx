import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { isApiError } from '@/api/errors';
import type { RecipeImport } from '@/api/generated';
import {
  ActionBar,
  Button,
  CheckMark,
  EmptyState,
  ErrorState,
  LeafScene,
  ListRow,
  LoadingState,
  NavigationBar,
  OfflineBanner,
  RowGroup,
  Screen,
} from '@/components/ui';
import { useDeleteRecipeImport, useRecipeImport } from '@/hooks/recipes/useRecipeImports';
import { useTheme } from '@/theme';

import { DeleteButton } from '../DeleteButton';
import { getOpeningHref, returnToRecipes } from '../navigation';
import { RecipePicture } from '../RecipePicture';
import { TextImportScreen } from './TextImportScreen';

const STAGES = ['uploaded', 'queued', 'reading'] as const;

export function PhotoImportScreen({ importId }: { importId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: recipeImport, error, refetch } = useRecipeImport(importId);
  const deletion = useDeleteRecipeImport(importId);
  const deleteButton = <DeleteButton subject="photo" deletion={deletion} />;

  if (!recipeImport || isApiError(error, 'notFound')) {
    return (
      <Screen header={<NavigationBar title={t('recipes.photo.title')} />}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <LoadingState label={t('recipes.photo.reading')} />
        )}
      </Screen>
    );
  }
  if (recipeImport.recipe) return <Redirect href={getOpeningHref(recipeImport.recipe)} />;
  if (recipeImport.error)
    return <TextImportScreen failedImport={recipeImport} headerAction={deleteButton} />;
  return (
    <Screen
      header={<NavigationBar title={t('recipes.photo.title')}>{deleteButton}</NavigationBar>}
      footer={
        <ActionBar>
          <Button
            variant="tonal"
            label={t('recipes.photo.backToRecipes')}
            onPress={returnToRecipes}
          />
        </ActionBar>
      }
    >
      <OfflineBanner message={t('recipes.photo.canLeave')} />
      <ImportProgress recipeImport={recipeImport} />
    </Screen>
  );
}

function ImportProgress({ recipeImport }: { recipeImport: RecipeImport }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const currentIndex = STAGES.findIndex((stage) => stage === recipeImport.status);
  return (
    <EmptyState
      art={
        <LeafScene>
          <RecipePicture
            illustration="open-book"
            imagePath={recipeImport.imagePath}
            width={96}
            height={120}
            radius={14}
          />
        </LeafScene>
      }
      title={t('recipes.photo.reading')}
      message={t('recipes.photo.canLeave')}
    >
      <RowGroup dividerInset={50}>
        {STAGES.map((stage, index) => (
          <ListRow
            key={stage}
            title={t(`recipes.photo.stages.${stage}`)}
            leading={
              index === currentIndex ? (
                <ActivityIndicator size={24} color={colors.brand} />
              ) : (
                <CheckMark isChecked={index < currentIndex} />
              )
            }
          />
        ))}
      </RowGroup>
    </EmptyState>
  );
}
