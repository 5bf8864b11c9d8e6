import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Recipe, RecipeVariant } from '@/api/generated';
import { Banner, Row, Tag, Text } from '@/components/ui';
import { getVariant } from '@/domain/recipes/recipe';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

interface VariantSummaryProps {
  recipe: Recipe;
  variant: RecipeVariant;
  onEdit: () => void;
}

export function VariantSummary({ recipe, variant, onEdit }: VariantSummaryProps): ReactNode {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  const { ingredients, estimatedCount, co2KgPerServing } = variant;
  const keyIngredients = ingredients.filter(({ isKeyImpact }) => isKeyImpact);
  const hasSwaps = getVariant(recipe, 'best').swaps.length > 0;

  if (co2KgPerServing === null) {
    return (
      <Banner
        message={t('recipes.detail.nothingEstimated')}
        actionLabel={t('recipes.detail.matchFoods')}
        onAction={onEdit}
      />
    );
  }
  return (
    <>
      <Text variant="small" color="textMuted" style={styles.line}>
        <Text variant="small" weight="semibold">
          {t('recipes.detail.perServing', { amount: formatCo2(co2KgPerServing) })}
        </Text>
        {' · '}
        {t('recipes.detail.coverage', { estimatedCount, count: ingredients.length })}
      </Text>
      {recipe.isAlreadyLight && (
        <Banner tone="info" icon="leaf-outline" message={t('recipes.detail.alreadyLight')} />
      )}
      {!recipe.isAlreadyLight && !hasSwaps && (
        <Banner tone="info" message={t('recipes.detail.noSwaps')} />
      )}
      {keyIngredients.length > 0 && (
        <Row isWrapping gap={6} style={styles.line}>
          <Text variant="small" weight="semibold" color="textMuted">
            {t('recipes.detail.keyImpact')}
          </Text>
          {keyIngredients.map(({ lineIndex, name, illustration, swap }) => (
            <Tag
              key={lineIndex}
              tone="warning"
              illustration={swap?.fromIllustration ?? illustration}
              label={swap ? t('recipes.detail.swapped', { name: swap.fromName }) : name}
            />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.xs },
});
