import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import type { Guide } from '@/api/generated';
import {
  Banner,
  ConfirmDialog,
  ErrorState,
  GradeBadge,
  IconButton,
  NavigationBar,
  Screen,
  useSnackbar,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDeleteGuide, useRegenerateGuide } from '@/hooks/guides/useGuideActions';
import { useGuide } from '@/hooks/guides/useGuides';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useRegionName } from '@/hooks/useRegionName';

import { GuideContent } from './GuideContent';
import { GuideSkeleton } from './GuideSkeleton';

export function GuideScreen({ guideId }: { guideId: string }): ReactNode {
  const { t } = useTranslation();
  const { data: guide, error, refetch } = useGuide(guideId);
  const isDeleted = isApiError(error, 'notFound');
  if (guide && !isDeleted) return <LoadedGuide guide={guide} />;
  return (
    <Screen header={<NavigationBar title={t('guides.guide.title')} />}>
      {error ? (
        <ErrorState error={error} onRetry={isDeleted ? undefined : refetch} />
      ) : (
        <GuideSkeleton />
      )}
    </Screen>
  );
}

function LoadedGuide({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const { region } = useCurrentUser();
  const regionName = useRegionName(region);
  const regeneration = useRegenerateGuide(guide.id);
  const deletion = useDeleteGuide(guide.id);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const showError = (error: unknown): void => showSnackbar({ message: getErrorMessage(error) });

  function regenerateGuide(): void {
    regeneration.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t('guides.guide.regenerated') }),
      onError: showError,
    });
  }

  function deleteGuide(): void {
    deletion.mutate(undefined, {
      onSuccess: () => (router.canGoBack() ? router.back() : router.replace('/guides')),
      onError: showError,
      onSettled: () => setIsConfirmingDeletion(false),
    });
  }

  return (
    <Screen
      header={
        <NavigationBar
          title={guide.title}
          titleAccessory={guide.ecoScore && <GradeBadge grade={guide.ecoScore} />}
        >
          <IconButton
            icon="refresh"
            accessibilityLabel={t('guides.guide.regenerate')}
            isLoading={regeneration.isPending}
            onPress={regenerateGuide}
          />
          <IconButton
            icon="trash-outline"
            accessibilityLabel={t('guides.guide.delete')}
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </NavigationBar>
      }
    >
      {guide.region !== region && (
        <Banner
          tone="info"
          icon="location-outline"
          message={t('guides.guide.otherRegion', { region: regionName })}
          actionLabel={t('guides.guide.update')}
          onAction={regenerateGuide}
        />
      )}
      <GuideContent guide={guide} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirmingDeletion}
        isLoading={deletion.isPending}
        title={t('guides.guide.deleteTitle')}
        message={t('guides.guide.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        onConfirm={deleteGuide}
        onCancel={() => setIsConfirmingDeletion(false)}
      />
    </Screen>
  );
}
