import type { ReactNode } from 'react';

import type { ProductSummary } from '@/api/generated';
import { Co2Label, FoodTile, GradeBadge, ListRow, Row } from '@/components/ui';
import { useProductText } from '@/hooks/products/useProductText';

interface ProductRowProps {
  product: ProductSummary;
  onPress: () => void;
  /** Replaces the brand and size. */
  subtitle?: ReactNode;
  /** Replaces the footprint beside the grade. */
  figure?: ReactNode;
}

export function ProductRow({ product, onPress, subtitle, figure }: ProductRowProps): ReactNode {
  const { formatSubtitle } = useProductText();
  const footprint = product.co2KgPerUnit !== null && <Co2Label kg={product.co2KgPerUnit} />;
  return (
    <ListRow
      leading={<FoodTile illustration={product.illustration} />}
      title={product.name}
      subtitle={subtitle ?? formatSubtitle(product)}
      trailing={
        <Row>
          {figure ?? footprint}
          <GradeBadge grade={product.grade} />
        </Row>
      }
      onPress={onPress}
    />
  );
}
