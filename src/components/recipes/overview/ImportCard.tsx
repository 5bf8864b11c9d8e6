import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { isApiError } from '@/api/errors';
import { Banner, Button, Column, HeroCard, Row, Text, TextField } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePhotoChoice } from '@/hooks/recipes/usePhotoChoice';
import { useImportRecipe, type ImportSource } from '@/hooks/recipes/useRecipeImports';
import { useSharedRecipe } from '@/hooks/recipes/useSharedRecipe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import type { PhotoOrigin } from '@/services/recipes/types';
import { spacing } from '@/theme';

import { getRecipeHref, openImport } from '../navigation';

const MAX_LINK_LENGTH = 2000;
const PAGE_ERROR_CODES = ['page_unavailable', 'page_too_large', 'no_recipe_on_page'];

export function ImportCard(): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { features } = useCurrentUser();
  const [link, setLink] = useState('');
  const { mutate, isPending, variables: lastSource, error: importError } = useImportRecipe();
  const photoChoice = usePhotoChoice((imageUri) => importSource({ imageUri }));
  useSharedRecipe(importSource);

  function importSource(source: ImportSource): void {
    Keyboard.dismiss();
    photoChoice.reset();
    if ('url' in source) setLink(source.url);
    mutate(source, {
      onSuccess: ({ id, recipe }) => {
        setLink('');
        if (recipe) router.push(getRecipeHref(id));
        else openImport(id);
      },
    });
  }

  function importLink(): void {
    if (link.trim() !== '' && !isPending) importSource({ url: link.trim() });
  }

  const canReadPhotos = features.includes('recipe_photos');
  const isUploading = isPending && 'imageUri' in lastSource;
  const error = photoChoice.error ?? importError;
  const isPageError = isApiError(error) && PAGE_ERROR_CODES.includes(error.code ?? '');
  const errorAction =
    isPageError && canReadPhotos
      ? {
          actionLabel: t('recipes.import.useScreenshot'),
          onAction: () => photoChoice.choosePhoto('library'),
        }
      : lastSource &&
        !isApiError(error, 'rejected') && {
          actionLabel: t('common.actions.retry'),
          onAction: () => importSource(lastSource),
        };

  return (
    <Column gap={spacing.md}>
      <HeroCard>
        <Column gap={spacing.md}>
          <Column gap={spacing.xs}>
            <Text role="heading" variant="heading" color="onHero">
              {t('recipes.import.title')}
            </Text>
            <Text variant="small" color="onHeroMuted">
              {t(
                `recipes.import.${features.includes('handwriting') ? 'withHandwriting' : canReadPhotos ? 'withPhotos' : 'withoutPhotos'}`,
              )}
            </Text>
          </Column>
          <TextField
            isLabelHidden
            label={t('recipes.import.link')}
            placeholder={t('recipes.import.linkPlaceholder')}
            icon="link-outline"
            value={link}
            onChangeText={setLink}
            onSubmitEditing={importLink}
            inputMode="url"
            returnKeyType="go"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_LINK_LENGTH}
            trailing={
              <Button
                size="medium"
                label={t('recipes.import.submit')}
                isLoading={isPending && !isUploading}
                onPress={importLink}
              />
            }
          />
          <SourceButtons
            canReadPhotos={canReadPhotos}
            isDisabled={isPending}
            onChoosePhoto={photoChoice.choosePhoto}
          />
        </Column>
      </HeroCard>
      {isUploading && (
        <Banner tone="info" icon="cloud-upload-outline" message={t('recipes.photo.uploading')} />
      )}
      {photoChoice.isCameraDenied && (
        <Banner
          icon="camera-outline"
          message={t('recipes.import.cameraDenied')}
          actionLabel={t('recipes.openSettings')}
          onAction={photoChoice.openSettings}
        />
      )}
      {error && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={getErrorMessage(error)}
          {...errorAction}
        />
      )}
    </Column>
  );
}

interface SourceButtonsProps {
  canReadPhotos: boolean;
  isDisabled: boolean;
  onChoosePhoto: (origin: PhotoOrigin) => void;
}

function SourceButtons({
  canReadPhotos,
  isDisabled,
  onChoosePhoto,
}: SourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping>
      {canReadPhotos &&
        (['camera', 'library'] as const).map((origin) => (
          <Button
            key={origin}
            variant="hero"
            size="medium"
            icon={origin === 'camera' ? 'camera-outline' : 'images-outline'}
            label={t(`recipes.import.${origin}`)}
            isDisabled={isDisabled}
            onPress={() => onChoosePhoto(origin)}
            style={styles.action}
          />
        ))}
      <Button
        variant="hero"
        size="medium"
        icon="create-outline"
        label={t('recipes.import.type')}
        accessibilityLabel={t('recipes.text.title')}
        isDisabled={isDisabled}
        onPress={() => openImport()}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, gap: 6, paddingHorizontal: spacing.sm },
});
