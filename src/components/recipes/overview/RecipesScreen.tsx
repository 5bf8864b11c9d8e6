import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  EmptyState,
  ErrorState,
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
import { useSavedRecipes } from '@/hooks/recipes/useSavedRecipes';
import { radii, spacing } from '@/theme';

import { ImportCard } from './ImportCard';
import { RecipeCard } from './RecipeCard';
import { UnfinishedImports } from './UnfinishedImports';

const MAX_SEARCH_LENGTH = 100;
const CELL_PADDING = spacing.md / 2;

export function RecipesScreen(): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { recipes, savedCount, error, isLoadingMore, refresh, loadMore } =
    useSavedRecipes(searchText);
  const isSearching = searchText.trim() !== '';

  const header = (
    <Column gap={spacing.md} style={styles.cell}>
      <OfflineBanner message={t('recipes.offline')} />
      <ImportCard />
      <UnfinishedImports />
      {(savedCount > 0 || isSearching) && (
        <>
          <SectionHeader
            title={t('recipes.saved.title')}
            detail={t('recipes.saved.count', { count: savedCount })}
          />
          <SearchField
            label={t('recipes.saved.search')}
            value={searchText}
            onChangeText={setSearchText}
            maxLength={MAX_SEARCH_LENGTH}
          />
        </>
      )}
    </Column>
  );

  function renderFooter() {
    if (!recipes && error) return <ErrorState isCompact error={error} onRetry={refresh} />;
    if (!recipes || isLoadingMore) return <CardSkeletons />;
    if (recipes.length > 0) return null;
    return (
      <EmptyState
        art={
          <LeafScene
            illustration={isSearching ? 'magnifying-glass-tilted-left' : 'open-book'}
            height={140}
          />
        }
        title={t(isSearching ? 'recipes.saved.noMatchTitle' : 'recipes.saved.emptyTitle')}
        message={t(isSearching ? 'recipes.saved.noMatchMessage' : 'recipes.saved.emptyMessage')}
      />
    );
  }

  return (
    <Screen isScrollable={false} header={<TitleBar title={t('recipes.title')} />}>
      <FlashList
        data={recipes}
        numColumns={2}
        keyExtractor={(recipe) => recipe.id}
        renderItem={({ item }) => (
          <View style={styles.cell}>
            <RecipeCard recipe={item} />
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter()}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
}

function CardSkeletons(): ReactNode {
  return (
    <Row gap={0}>
      {[0, 1].map((index) => (
        <Column key={index} isFlexible style={styles.cell}>
          <Skeleton height={176} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { ...listContentStyle, paddingTop: 0, paddingHorizontal: spacing.lg - CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
});
