import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeIngredient } from '@/api/generated';
import { Column, FoodTile, GroupedRow, ListRow, SectionHeader, Tag, Text } from '@/components/ui';
import { getPreparation, groupBySection } from '@/domain/recipes/recipe';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

export function IngredientList({ ingredients }: { ingredients: RecipeIngredient[] }): ReactNode {
  return groupBySection(ingredients).map((group, groupIndex) => (
    <Column key={groupIndex} gap={spacing.sm}>
      {group.section && <SectionHeader variant="label" title={group.section} />}
      <View>
        {group.ingredients.map((ingredient, index) => (
          <GroupedRow
            key={ingredient.lineIndex}
            isFirst={index === 0}
            isLast={index === group.ingredients.length - 1}
            fill={ingredient.swap ? 'tileGreen' : 'cardFill'}
          >
            <IngredientRow ingredient={ingredient} />
          </GroupedRow>
        ))}
      </View>
    </Column>
  ));
}

function IngredientRow({ ingredient }: { ingredient: RecipeIngredient }): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatSaving } = useFormat();
  const { name, illustration, swap, isKeyImpact, totalCo2Kg } = ingredient;
  const amount = formatAmount(ingredient.quantity, ingredient.unit);

  if (swap) {
    return (
      <ListRow
        leading={<FoodTile illustration={illustration} fill="cardFill" />}
        title={name}
        subtitle={
          <>
            {amount} · {t('recipes.detail.was')}{' '}
            <Text variant="small" color="textMuted" style={styles.replaced}>
              {formatAmount(swap.fromQuantity, swap.fromUnit)} {swap.fromName.toLowerCase()}
            </Text>
          </>
        }
        trailing={<Tag tone="solid" label={formatSaving(swap.savedCo2Kg)} />}
      />
    );
  }
  const details = [
    amount,
    getPreparation(ingredient),
    totalCo2Kg === null && t('common.notEstimated'),
  ];
  return (
    <ListRow
      leading={<FoodTile illustration={illustration} />}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={isKeyImpact && <Tag tone="warning" label={t('recipes.detail.keyImpact')} />}
    />
  );
}

const styles = StyleSheet.create({
  replaced: { textDecorationLine: 'line-through' },
});
