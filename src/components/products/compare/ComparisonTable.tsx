import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImpactCategory, ProductSummary } from '@/api/generated';
import { zImpactCategory } from '@/api/generated/zod.gen';
import {
  Card,
  Column,
  IMPACT_COLORS,
  ProgressBar,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useProductText } from '@/hooks/products/useProductText';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

const ABSENT_VALUE = '–';

interface ComparisonTableProps {
  first: ProductSummary;
  second: ProductSummary;
}

export function ComparisonTable({ first, second }: ComparisonTableProps): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { formatSize } = useProductText();
  const products = [first, second];
  const formatOptionalKg = (kg: number | null): string => (kg === null ? '' : formatKg(kg));
  const rows = [
    {
      label: t('products.compare.perKg'),
      values: products.map(({ co2Kg }) => formatOptionalKg(co2Kg)),
    },
    {
      label: t('products.perPack'),
      values: products.map(({ co2KgPerUnit }) => formatOptionalKg(co2KgPerUnit)),
    },
    { label: t('products.compare.packSize'), values: products.map(formatSize) },
    {
      label: t('products.detail.certifications'),
      values: products.map(({ certifications }) => certifications.join('\n')),
      isText: true,
    },
  ].filter(({ values }) => values.some(Boolean));
  return (
    <>
      <RowGroup dividerInset={0}>
        {rows.map(({ label, isText, values: [firstValue, secondValue] }) => (
          <Row key={label} accessible style={{ padding: spacing.md }}>
            <ValueCell isText={isText} value={firstValue} />
            <Text variant="small" color="textMuted" align="center" style={{ flex: 1 }}>
              {label}
            </Text>
            <ValueCell isText={isText} value={secondValue} />
          </Row>
        ))}
      </RowGroup>
      {first.grade && second.grade && <ImpactComparison products={products} />}
    </>
  );
}

function ValueCell({ value, isText }: { value?: string; isText?: boolean }): ReactNode {
  return (
    <Text variant={isText ? 'micro' : 'numericLabel'} align="center" style={{ flex: 1 }}>
      {value || ABSENT_VALUE}
    </Text>
  );
}

function getImpactKg({ impacts, co2Kg }: ProductSummary, category: ImpactCategory): number {
  return (impacts.find((impact) => impact.category === category)?.share ?? 0) * (co2Kg ?? 0);
}

/** Draws both products' impacts on one scale. */
function ImpactComparison({ products }: { products: ProductSummary[] }): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const categories = zImpactCategory.options;
  const maxKg = Math.max(
    ...products.flatMap((product) => categories.map((category) => getImpactKg(product, category))),
  );
  return (
    <>
      <SectionHeader title={t('products.compare.impacts')} />
      <Card style={{ gap: spacing.md }}>
        {categories.map((category) => (
          <Column key={category} accessible gap={spacing.xs}>
            <Text variant="small" weight="semibold">
              {t(`common.impacts.${category}`)}
            </Text>
            <Row gap={spacing.xl}>
              {products.map((product) => (
                <Column key={product.id} isFlexible gap={2}>
                  <ProgressBar
                    share={getImpactKg(product, category) / maxKg}
                    color={IMPACT_COLORS[category]}
                  />
                  <Text variant="micro" color="textMuted">
                    {formatKg(getImpactKg(product, category))}
                  </Text>
                </Column>
              ))}
            </Row>
          </Column>
        ))}
      </Card>
    </>
  );
}
