import { Redirect, router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import {
  Button,
  EmptyState,
  ErrorState,
  LeafScene,
  NavigationBar,
  Screen,
  SectionHeader,
} from '@/components/ui';
import { useGenerateGuide } from '@/hooks/guides/useGuideActions';
import { useSavedGuides } from '@/hooks/guides/useGuides';
import { useGuideSuggestions } from '@/hooks/guides/useGuideSuggestions';

import { GuideSkeleton } from './GuideSkeleton';
import { buildSuggestionHref } from './openGuide';
import { SuggestionRows } from './SuggestionRows';

interface NewGuideScreenProps {
  query: string;
  foodId?: string;
}

/** Generates a guide, then replaces itself with it. Offline, it opens the saved guide to that food. */
export function NewGuideScreen({ query, foodId }: NewGuideScreenProps): ReactNode {
  const { t } = useTranslation();
  const { mutate: generateGuide, data: generatedGuide, error } = useGenerateGuide();
  const savedGuide = useSavedGuides().data?.guides.find((guide) => guide.foodId === foodId);
  useEffect(() => generateGuide({ query, foodId }), [generateGuide, query, foodId]);

  const guide = isApiError(error, 'offline') ? savedGuide : generatedGuide;
  if (guide) return <Redirect href={{ pathname: '/guide/[id]', params: { id: guide.id } }} />;

  function renderContent(): ReactNode {
    if (!error) return <GuideSkeleton />;
    if (isApiError(error, 'notFound')) return <UnknownQuery query={query} />;
    return <ErrorState error={error} onRetry={() => generateGuide({ query, foodId })} />;
  }

  return (
    <Screen header={<NavigationBar title={t('guides.guide.title')} />}>{renderContent()}</Screen>
  );
}

function UnknownQuery({ query }: { query: string }): ReactNode {
  const { t } = useTranslation();
  const suggestions = useGuideSuggestions(query);
  return (
    <EmptyState
      art={<LeafScene illustration="magnifying-glass-tilted-left" height={160} />}
      title={t('guides.unknown.title', { query })}
      message={t('guides.unknown.message')}
    >
      {suggestions.length > 0 && (
        <SectionHeader variant="label" title={t('guides.unknown.nearest')} />
      )}
      <SuggestionRows
        suggestions={suggestions}
        onSelect={(suggestion) => router.replace(buildSuggestionHref(suggestion))}
      />
      <Button
        variant="tonal"
        icon="compass-outline"
        label={t('guides.unknown.browse')}
        onPress={() => router.dismissTo('/guides')}
      />
    </EmptyState>
  );
}
