import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductAlternative, ProductSummary } from '@/api/generated';
import {
  ErrorState,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Tag,
} from '@/components/ui';
import { joinDetails, useProductText } from '@/hooks/products/useProductText';
import { useFormat } from '@/hooks/useFormat';

import { openNewGuide, openProduct } from '../navigation';
import { ProductRow } from '../ProductRow';

interface AlternativesProps {
  product: ProductSummary;
  /** Undefined until loaded. */
  alternatives: ProductAlternative[] | undefined;
  error: Error | null;
  onRetry: () => void;
}

export function Alternatives({
  product,
  alternatives,
  error,
  onRetry,
}: AlternativesProps): ReactNode {
  const { t } = useTranslation();
  const { formatCo2, formatSaving } = useFormat();
  const { formatBrand, formatSize } = useProductText();
  if (product.grade === null) return null;
  if (alternatives?.length === 0) return <NoAlternatives product={product} />;
  return (
    <>
      <SectionHeader
        title={t('products.detail.alternatives')}
        detail={t('products.detail.alternativesBasis', { amount: formatSize(product) })}
      />
      {!alternatives && error && <ErrorState isCompact error={error} onRetry={onRetry} />}
      {!alternatives && !error && <SkeletonRows count={2} />}
      <RowGroup>
        {alternatives?.map(({ product: alternative, equivalentCo2Kg, savedCo2Kg }) => (
          <ProductRow
            key={alternative.id}
            product={alternative}
            subtitle={joinDetails([formatBrand(alternative), formatCo2(equivalentCo2Kg)])}
            figure={<Tag tone="brand" label={formatSaving(savedCo2Kg)} />}
            onPress={() => openProduct(alternative.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}

function NoAlternatives({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const isLight = product.grade === 'A' || product.grade === 'B';
  return (
    <RowGroup>
      {isLight ? (
        <ListRow
          leading={<IconTile icon="leaf-outline" size={40} />}
          title={t('products.detail.lowImpactTitle')}
          subtitle={t('products.detail.lowImpactMessage')}
        />
      ) : (
        <ListRow
          leading={<IconTile icon="compass-outline" size={40} />}
          title={t('products.detail.noAlternativesTitle')}
          subtitle={t('products.detail.noAlternativesMessage')}
          hasChevron
          onPress={() => openNewGuide(product.foodName ?? product.name, product.foodId)}
        />
      )}
    </RowGroup>
  );
}
