import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { RecipeImport } from '@/api/generated';
import { ActionBar, Banner, Button, NavigationBar, Screen, TextField } from '@/components/ui';
import { useImportRecipe } from '@/hooks/recipes/useRecipeImports';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { DiscardDialog } from '../DiscardDialog';
import { getRecipeHref } from '../navigation';
import { SourcePhoto } from '../SourcePhoto';

interface TextImportScreenProps {
  /** A photo that could not be read. It stays in view, and the typed recipe keeps it. */
  failedImport?: RecipeImport;
  headerAction?: ReactNode;
}

export function TextImportScreen({ failedImport, headerAction }: TextImportScreenProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [text, setText] = useState('');
  const { mutate, data: savedImport, error, isPending, reset } = useImportRecipe(failedImport?.id);
  const hasText = text.trim() !== '';

  // Navigating after the render lets DiscardDialog release the screen first.
  useEffect(() => {
    if (savedImport) router.replace(getRecipeHref(savedImport.id));
  }, [savedImport]);

  function changeText(newText: string): void {
    setText(newText);
    if (error) reset();
  }

  return (
    <Screen
      isForm
      header={
        <>
          <NavigationBar title={t('recipes.text.title')}>{headerAction}</NavigationBar>
          {failedImport?.imagePath && <SourcePhoto imagePath={failedImport.imagePath} />}
        </>
      }
      footer={
        <ActionBar>
          {error && (
            <Banner tone="error" icon="alert-circle-outline" message={getErrorMessage(error)} />
          )}
          <Button
            label={t('recipes.text.submit')}
            isDisabled={!hasText}
            isLoading={isPending}
            onPress={() => mutate({ text })}
          />
        </ActionBar>
      }
    >
      {failedImport?.error && (
        <Banner
          icon="image-outline"
          title={failedImport.error.message}
          message={`— ${t('recipes.text.afterPhoto')}`}
        />
      )}
      <TextField
        multiline
        autoFocus={!failedImport}
        label={t('recipes.text.label')}
        placeholder={t('recipes.text.placeholder')}
        hint={t('recipes.text.hint')}
        value={text}
        onChangeText={changeText}
        textAlignVertical="top"
        style={styles.input}
      />
      <DiscardDialog hasChanges={hasText && !savedImport} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 240, paddingRight: spacing.md, lineHeight: 22 },
});
