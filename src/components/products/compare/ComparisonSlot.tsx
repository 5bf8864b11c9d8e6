import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ProductSummary } from '@/api/generated';
import { Card, Column, FoodTile, GradeBadge, IconTile, Skeleton, Text } from '@/components/ui';
import { useProductText } from '@/hooks/products/useProductText';
import { createThemedStyles, radii, spacing } from '@/theme';

const TILE_SIZE = 76;

interface ComparisonSlotProps {
  product: ProductSummary | undefined;
  /** Shows a placeholder instead of an empty slot while `product` is undefined. */
  isLoading?: boolean;
  lighterId: string | undefined;
  onPress: () => void;
}

export function ComparisonSlot({
  product,
  isLoading,
  lighterId,
  onPress,
}: ComparisonSlotProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatBrand } = useProductText();
  if (!product && isLoading) {
    return (
      <Card style={styles.slot}>
        <Skeleton width={TILE_SIZE} height={TILE_SIZE} radius={radii.card} />
        <Skeleton width="70%" height={16} />
      </Card>
    );
  }
  if (!product) {
    return (
      <Card onPress={onPress} style={[styles.slot, styles.empty]}>
        <IconTile icon="add" size={56} />
        <Text weight="semibold" color="brand" align="center">
          {t('products.compare.choose')}
        </Text>
      </Card>
    );
  }
  return (
    <Card
      onPress={onPress}
      accessibilityLabel={t('products.compare.change', { product: product.name })}
      style={[styles.slot, product.id === lighterId && styles.lighter]}
    >
      <View>
        <FoodTile illustration={product.illustration} size={TILE_SIZE} />
        <View style={styles.grade}>
          <GradeBadge grade={product.grade} size={32} />
        </View>
      </View>
      <Column align="center" style={styles.names}>
        <Text weight="semibold" align="center" numberOfLines={3}>
          {product.name}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {formatBrand(product)}
        </Text>
      </Column>
      <Text variant="small" weight="semibold" color="buttonFill">
        {t('products.detail.changeFood')}
      </Text>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  slot: {
    flex: 1,
    minHeight: 190,
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  empty: { justifyContent: 'center', borderStyle: 'dashed', borderColor: colors.borderStrong },
  lighter: { borderColor: colors.buttonFill, backgroundColor: colors.brandSubtle },
  grade: { position: 'absolute', right: -spacing.md, bottom: -spacing.xs },
  names: { flexGrow: 1, paddingTop: spacing.xs },
}));
