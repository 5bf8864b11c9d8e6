import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { GuideSummary } from '@/api/generated';
import {
  Column,
  EmptyState,
  ErrorState,
  GridCard,
  LeafScene,
  listContentStyle,
  OfflineBanner,
  Row,
  Screen,
  SearchField,
  SectionHeader,
  Skeleton,
  TitleBar,
} from '@/components/ui';
import { getRegionName } from '@/domain/regions';
import { matchesSearch } from '@/domain/searchText';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useSavedGuides } from '@/hooks/guides/useGuides';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { GuideEntry } from './GuideEntry';
import { TopicChips } from './TopicChips';

/** Up to this many guides fit on the screen, and need no search field. */
const MAX_UNSEARCHED_COUNT = 4;
const HALF_GAP = spacing.md / 2;

export function GuidesScreen(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useSavedGuides();
  const [search, setSearch] = useState('');
  const savedGuides = data?.guides ?? [];
  const isSearchable = savedGuides.length > MAX_UNSEARCHED_COUNT || search !== '';

  const header = (
    <Column gap={spacing.md} style={styles.header}>
      <OfflineBanner message={t('guides.offline')} />
      <GuideEntry />
      <TopicChips />
      {savedGuides.length > 0 && (
        <SectionHeader
          title={t('guides.saved.title')}
          detail={t('guides.saved.count', { count: savedGuides.length })}
        />
      )}
      {isSearchable && (
        <SearchField label={t('guides.saved.search')} value={search} onChangeText={setSearch} />
      )}
    </Column>
  );

  function renderEmptyList(): ReactNode {
    if (!data) return error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingGrid />;
    const state = savedGuides.length > 0 ? 'noMatch' : 'empty';
    return (
      <EmptyState
        art={<LeafScene illustration="open-book" height={150} />}
        title={t(`guides.saved.${state}Title`)}
        message={t(`guides.saved.${state}Message`)}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<TitleBar title={t('common.tabs.guides')} />}>
      <FlashList
        numColumns={2}
        data={savedGuides.filter(({ title, query }) => matchesSearch(`${title} ${query}`, search))}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, index % 2 === 0 ? styles.leftCell : styles.rightCell]}>
            <SavedGuideCard guide={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<>{renderEmptyList()}</>}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={listContentStyle}
      />
    </Screen>
  );
}

function SavedGuideCard({ guide }: { guide: GuideSummary }): ReactNode {
  const { t, i18n } = useTranslation();
  const { formatIntensity } = useFormat();
  const { region } = useCurrentUser();
  const details = [
    guide.typicalCo2Kg === null ? t('guides.saved.noFigure') : formatIntensity(guide.typicalCo2Kg),
    ...(guide.region === region ? [] : [getRegionName(guide.region, i18n.language)]),
  ];
  return (
    <GridCard
      illustration={guide.illustration}
      title={guide.title}
      subtitle={details.join(' · ')}
      grade={guide.ecoScore}
      onPress={() => router.push({ pathname: '/guide/[id]', params: { id: guide.id } })}
    />
  );
}

function LoadingGrid(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row accessible role="progressbar" aria-label={t('common.loading')} gap={spacing.md}>
      <Column isFlexible>
        <Skeleton height={180} />
      </Column>
      <Column isFlexible>
        <Skeleton height={180} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  cell: { flex: 1, paddingBottom: spacing.md },
  leftCell: { paddingRight: HALF_GAP },
  rightCell: { paddingLeft: HALF_GAP },
});
