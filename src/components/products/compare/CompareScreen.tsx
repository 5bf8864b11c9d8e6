import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { Column, HeroCard, Icon, NavigationBar, Row, Screen, Text } from '@/components/ui';
import { compareProducts, type Comparison } from '@/domain/products/comparison';
import { useProduct } from '@/hooks/products/useProduct';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { ComparisonSlot } from './ComparisonSlot';
import { ComparisonTable } from './ComparisonTable';
import { ProductPickerSheet } from './ProductPickerSheet';

type Side = 'first' | 'second';

export function CompareScreen({ productId }: { productId?: string }): ReactNode {
  const { t } = useTranslation();
  const initial = useProduct(productId);
  const [chosen, setChosen] = useState<Partial<Record<Side, ProductSummary>>>({});
  const [pickingSide, setPickingSide] = useState<Side | null>(null);
  const first = chosen.first ?? initial.product;
  const { second } = chosen;
  const comparison = first && second && compareProducts(first, second);
  const lighterId = comparison?.kind === 'different' ? comparison.lighter.id : undefined;
  return (
    <Screen header={<NavigationBar title={t('products.compare.title')} />}>
      <Row gap={spacing.md} align="stretch">
        <ComparisonSlot
          product={first}
          isLoading={productId !== undefined && !initial.error}
          lighterId={lighterId}
          onPress={() => setPickingSide('first')}
        />
        <ComparisonSlot
          product={second}
          lighterId={lighterId}
          onPress={() => setPickingSide('second')}
        />
      </Row>
      {comparison ? (
        <>
          <Verdict comparison={comparison} />
          <ComparisonTable first={first} second={second} />
        </>
      ) : (
        <Text color="textMuted" align="center" style={{ padding: spacing.xl }}>
          {t('products.compare.prompt')}
        </Text>
      )}
      {pickingSide && (
        <ProductPickerSheet
          otherProduct={pickingSide === 'first' ? second : first}
          onSelect={(product) => {
            setChosen({ ...chosen, [pickingSide]: product });
            setPickingSide(null);
          }}
          onClose={() => setPickingSide(null)}
        />
      )}
    </Screen>
  );
}

function Verdict({ comparison }: { comparison: Comparison }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const isDifferent = comparison.kind === 'different';
  return (
    <HeroCard>
      <Row gap={spacing.md}>
        <Icon name={isDifferent ? 'leaf' : 'scale-outline'} size={28} color="highlight" />
        <Column isFlexible gap={2}>
          <Text role="heading" variant="subheading" color="onHero">
            {isDifferent
              ? t('products.compare.lighter', {
                  product: comparison.lighter.name,
                  share: formatPercent(comparison.savedShare),
                })
              : t(`products.compare.${comparison.kind}`)}
          </Text>
          <Text variant="small" color="onHeroMuted">
            {t(`products.compare.${isDifferent ? 'lighter' : comparison.kind}Detail`)}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
