import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RecipeSummary } from '@/api/generated';
import { Card, Column, GradeBadge, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { getOpeningHref } from '../navigation';
import { RecipePicture } from '../RecipePicture';

export function RecipeCard({ recipe }: { recipe: RecipeSummary }): ReactNode {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  const footprint = recipe.co2Kg === null ? t('common.notEstimated') : formatCo2(recipe.co2Kg);
  return (
    <Card isPadded={false} onPress={() => router.push(getOpeningHref(recipe))} style={styles.card}>
      <RecipePicture
        illustration={recipe.illustration}
        imagePath={recipe.imagePath}
        height={112}
        radius={16}
      />
      <Column style={styles.caption}>
        <Text weight="semibold" numberOfLines={2}>
          {recipe.title}
        </Text>
        <Text variant="small" color="textMuted">
          {recipe.needsReview
            ? t('recipes.saved.needsReview')
            : `${t(`recipes.levels.${recipe.chosenLevel}`)} · ${footprint}`}
        </Text>
      </Column>
      {recipe.ecoScore && (
        <View style={styles.grade}>
          <GradeBadge grade={recipe.ecoScore} isStale={recipe.needsReview} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 6 },
  caption: { padding: spacing.sm },
  grade: { position: 'absolute', top: 14, right: 14 },
});
