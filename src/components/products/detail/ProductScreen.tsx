import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import type { ProductSummary } from '@/api/generated';
import {
  ActionBar,
  Button,
  Column,
  EmptyState,
  ErrorState,
  FoodTile,
  IconButton,
  LeafScene,
  NavigationBar,
  Row,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
} from '@/components/ui';
import { useProduct } from '@/hooks/products/useProduct';
import { joinDetails, useProductText } from '@/hooks/products/useProductText';
import { radii, spacing } from '@/theme';

import { AddToListSheet } from '../AddToListSheet';
import { openComparison, openNewGuide } from '../navigation';
import { Alternatives } from './Alternatives';
import { FootprintCard } from './FootprintCard';
import { Certifications, Credits } from './ProductFacts';
import { SwapIntoListSheet } from './SwapIntoListSheet';

const TILE_SIZE = 104;
/** A longer name is set in smaller type. */
const MAX_TITLE_LENGTH = 14;

export function ProductScreen({ productId }: { productId: string }): ReactNode {
  const { t } = useTranslation();
  const { product, alternatives, error, retry } = useProduct(productId);
  if (!product) {
    return (
      <Screen header={<NavigationBar />}>
        {error ? <ProductError error={error} onRetry={retry} /> : <ProductSkeleton />}
      </Screen>
    );
  }
  const header = (
    <NavigationBar>
      <IconButton
        icon="git-compare-outline"
        accessibilityLabel={t('products.compare.title')}
        onPress={() => openComparison(product.id)}
      />
      <Button
        variant="secondary"
        size="medium"
        icon="compass-outline"
        label={t('common.generateGuide')}
        onPress={() => openNewGuide(product.foodName ?? product.name, product.foodId)}
        style={{ flexShrink: 1, borderRadius: radii.pill }}
      />
    </NavigationBar>
  );
  return (
    <Screen header={header} footer={<ProductActions product={product} />}>
      <ProductHeading product={product} />
      <FootprintCard product={product} />
      <Alternatives product={product} alternatives={alternatives} error={error} onRetry={retry} />
      <Certifications names={product.certifications} />
      <Credits isBranded={product.barcode !== null} />
    </Screen>
  );
}

function ProductHeading({ product }: { product: ProductSummary }): ReactNode {
  const { formatBrand, formatSize } = useProductText();
  const brand = formatBrand(product);
  return (
    <Row gap={spacing.lg}>
      <FoodTile illustration={product.illustration} size={TILE_SIZE} />
      <Column isFlexible gap={2}>
        {brand !== '' && (
          <Text variant="small" weight="semibold" color="buttonFill">
            {brand}
          </Text>
        )}
        <Text role="heading" variant={product.name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
          {product.name}
        </Text>
        <Text variant="small" color="textMuted" selectable>
          {joinDetails([product.packageSize && formatSize(product), product.barcode])}
        </Text>
      </Column>
    </Row>
  );
}

function ProductActions({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'add' | 'swap' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <ActionBar>
      <Row align="stretch">
        {product.grade && (
          <Button
            variant="tonal"
            icon="swap-horizontal"
            label={t('products.swap.title')}
            onPress={() => setOpenSheet('swap')}
            style={{ flexGrow: 1, flexShrink: 1 }}
          />
        )}
        <Button
          icon="add"
          label={t('products.addButton')}
          accessibilityLabel={t('products.addToList')}
          onPress={() => setOpenSheet('add')}
          style={{ flexGrow: 1, flexShrink: 1 }}
        />
      </Row>
      {openSheet === 'add' && <AddToListSheet product={product} onClose={closeSheet} />}
      {openSheet === 'swap' && <SwapIntoListSheet product={product} onClose={closeSheet} />}
    </ActionBar>
  );
}

function ProductError({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return isApiError(error, 'notFound', 'rejected') ? (
    <EmptyState
      art={<LeafScene illustration="magnifying-glass-tilted-left" />}
      title={t('products.scanner.notFoundTitle')}
    >
      <Button label={t('products.search.label')} onPress={() => router.dismissTo('/products')} />
    </EmptyState>
  ) : (
    <ErrorState error={error} onRetry={onRetry} />
  );
}

function ProductSkeleton(): ReactNode {
  return (
    <>
      <Row gap={spacing.lg}>
        <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radii.card} />
        <Column isFlexible gap={spacing.sm}>
          <Skeleton width="40%" height={14} />
          <Skeleton width="85%" height={28} />
        </Column>
      </Row>
      <Skeleton width="100%" height={320} radius={radii.card} />
      <SkeletonRows count={2} />
    </>
  );
}
