import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { ProductSummary } from '@/api/generated';
import {
  Button,
  Chip,
  Column,
  EmptyState,
  ErrorState,
  LeafScene,
  Row,
  SearchField,
  SectionHeader,
  SkeletonRows,
} from '@/components/ui';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import { spacing, useTheme } from '@/theme';

import { openNewGuide } from './navigation';
import { ProductList, type ProductListItem } from './ProductList';

export const MAX_SEARCH_LENGTH = 100;

const SUGGESTIONS = [
  { id: 'oatMilk', illustration: 'glass-of-milk' },
  { id: 'coffee', illustration: 'hot-beverage' },
  { id: 'pasta', illustration: 'spaghetti' },
] as const;

/** What the list shows around the search field while nothing is typed. */
interface IdleContent {
  aboveField?: ReactNode;
  belowField?: ReactNode;
  items?: ProductListItem[];
  footer: ReactElement;
  onEndReached?: () => void;
}

interface ProductSearchProps {
  text: string;
  onChangeText: (text: string) => void;
  onSelect: (product: ProductSummary) => void;
  idle: IdleContent;
  autoFocus?: boolean;
}

export function ProductSearch({
  text,
  onChangeText,
  onSelect,
  idle,
  autoFocus,
}: ProductSearchProps): ReactNode {
  const { t } = useTranslation();
  const search = useProductSearch(text);
  // The field moves to the top while the keyboard is open, which would otherwise cover it.
  const isKeyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  const query = text.trim();
  const isIdle = query === '';
  const results = search.products.map((product, index): ProductListItem => ({
    kind: 'result',
    key: product.id,
    product,
    isFirst: index === 0,
    isLast: index === search.products.length - 1,
    onPress: () => {
      Keyboard.dismiss();
      onSelect(product);
    },
  }));

  const header = (
    <Column gap={spacing.md} style={!isIdle && { paddingBottom: spacing.sm }}>
      {isIdle && !isKeyboardOpen && idle.aboveField}
      <SearchField
        label={t('products.search.label')}
        value={text}
        onChangeText={onChangeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus={autoFocus}
      />
      {isIdle && idle.belowField}
      {!isIdle && results.length > 0 && (
        <SectionHeader
          variant="label"
          title={t('products.search.results')}
          detail={t('products.perPack')}
        />
      )}
    </Column>
  );
  return (
    <ProductList
      header={header}
      items={isIdle ? (idle.items ?? []) : results}
      footer={isIdle ? idle.footer : <SearchFooter query={query} search={search} />}
      onEndReached={isIdle ? idle.onEndReached : search.loadMore}
    />
  );
}

interface SearchFooterProps {
  query: string;
  search: ReturnType<typeof useProductSearch>;
}

function SearchFooter({ query, search }: SearchFooterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasResults = search.products.length > 0;
  if (search.error) {
    return <ErrorState error={search.error} onRetry={search.retry} isCompact={hasResults} />;
  }
  if (search.isLoading) return <SkeletonRows count={4} />;
  if (search.isLoadingMore) {
    return <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />;
  }
  const guideButton = (
    <Button
      variant="tonal"
      icon="compass-outline"
      label={t('products.search.guide', { text: query })}
      onPress={() => openNewGuide(query)}
    />
  );
  if (hasResults) return guideButton;
  return (
    <EmptyState
      art={<LeafScene illustration="magnifying-glass-tilted-left" height={130} />}
      title={t('products.search.emptyTitle', { text: query })}
      message={t('products.search.emptyMessage')}
    >
      {guideButton}
    </EmptyState>
  );
}

export function SearchSuggestions({ onSelect }: { onSelect: (text: string) => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping justify="center">
      {SUGGESTIONS.map(({ id, illustration }) => {
        const label = t(`products.search.suggestions.${id}`);
        return (
          <Chip
            key={id}
            label={label}
            illustration={illustration}
            onPress={() => onSelect(label)}
          />
        );
      })}
    </Row>
  );
}
