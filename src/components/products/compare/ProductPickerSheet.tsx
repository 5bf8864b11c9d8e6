import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import {
  BottomSheet,
  ErrorState,
  RowGroup,
  SearchField,
  SectionHeader,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useProduct } from '@/hooks/products/useProduct';
import { useProductSearch } from '@/hooks/products/useProductSearch';
import { useScanHistory } from '@/hooks/products/useScanHistory';

import { ProductRow } from '../ProductRow';
import { MAX_SEARCH_LENGTH } from '../ProductSearch';

const MAX_SECTION_ROWS = 20;

interface ProductPickerSheetProps {
  /** The product on the other side. It cannot be chosen, and its alternatives are offered. */
  otherProduct: ProductSummary | undefined;
  onSelect: (product: ProductSummary) => void;
  onClose: () => void;
}

export function ProductPickerSheet({
  otherProduct,
  onSelect,
  onClose,
}: ProductPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useProductSearch(text);
  const { scans = [] } = useScanHistory();
  const { alternatives = [] } = useProduct(otherProduct?.id);
  const query = text.trim();

  function renderSection(title: string, products: ProductSummary[]): ReactNode {
    const productsById = new Map(products.map((product) => [product.id, product]));
    productsById.delete(otherProduct?.id ?? '');
    if (productsById.size === 0) return null;
    return (
      <>
        <SectionHeader variant="label" title={title} />
        <RowGroup>
          {[...productsById.values()].slice(0, MAX_SECTION_ROWS).map((product) => (
            <ProductRow key={product.id} product={product} onPress={() => onSelect(product)} />
          ))}
        </RowGroup>
      </>
    );
  }

  function renderResults(): ReactNode {
    if (search.error) return <ErrorState isCompact error={search.error} onRetry={search.retry} />;
    if (search.isLoading) return <SkeletonRows count={4} />;
    return (
      renderSection(t('products.search.results'), search.products) ?? (
        <Text color="textMuted" align="center">
          {t('products.search.emptyTitle', { text: query })}
        </Text>
      )
    );
  }

  return (
    <BottomSheet isFullHeight title={t('products.compare.choose')} onClose={onClose}>
      <SearchField
        label={t('products.search.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {query === '' ? (
        <>
          {renderSection(
            t('products.detail.alternatives'),
            alternatives.map(({ product }) => product),
          )}
          {renderSection(
            t('products.compare.recent'),
            scans.map(({ product }) => product),
          ) ?? (
            <Text color="textMuted" align="center">
              {t('products.compare.searchHint')}
            </Text>
          )}
        </>
      ) : (
        renderResults()
      )}
    </BottomSheet>
  );
}
