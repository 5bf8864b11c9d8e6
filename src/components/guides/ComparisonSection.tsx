import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ComparedFood } from '@/api/generated';
import { ListPickerSheet } from '@/components/lists/ListPickerSheet';
import {
  Card,
  Column,
  FoodTile,
  GradeBadge,
  IconButton,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
  useSnackbar,
} from '@/components/ui';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

interface ComparisonSectionProps {
  foods: ComparedFood[];
  servingLabel: string;
}

export function ComparisonSection({ foods, servingLabel }: ComparisonSectionProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const { addItems } = useListWrites();
  const [foodToAdd, setFoodToAdd] = useState<ComparedFood | null>(null);
  if (foods.length === 0) return null;
  const maxCo2Kg = Math.max(...foods.map((food) => food.totalCo2Kg));

  function addFood({ name, foodId }: ComparedFood, list: { id: string; name: string }): void {
    addItems(list.id, [{ text: name, foodId }]);
    setFoodToAdd(null);
    showSnackbar({ message: t('guides.comparison.added', { name, list: list.name }) });
  }

  return (
    <>
      <SectionHeader
        title={t('guides.comparison.title')}
        detail={t('guides.hero.perServing', { serving: servingLabel })}
      />
      <Card isPadded={false} style={styles.card}>
        {foods.map((food) => (
          <ComparisonRow
            key={food.foodId}
            food={food}
            share={food.totalCo2Kg / maxCo2Kg}
            onAdd={() => setFoodToAdd(food)}
          />
        ))}
      </Card>
      {foodToAdd && (
        <ListPickerSheet
          isOpen
          onClose={() => setFoodToAdd(null)}
          onSelect={(list) => addFood(foodToAdd, list)}
        />
      )}
    </>
  );
}

interface ComparisonRowProps {
  food: ComparedFood;
  share: number;
  onAdd: () => void;
}

function ComparisonRow({ food, share, onAdd }: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKg, formatMass } = useFormat();
  return (
    <Row gap={10} style={styles.row}>
      <FoodTile illustration={food.illustration} size={36} />
      <Column accessible isFlexible gap={5}>
        <Row justify="space-between" align="flex-end">
          <Text variant="small" weight={food.isSubject ? 'semibold' : 'medium'}>
            {food.name}
            <Text variant="micro" color="textMuted">{` · ${formatMass(food.massKg)}`}</Text>
          </Text>
          <Text variant="small" weight="semibold" style={styles.total}>
            {formatKg(food.totalCo2Kg)}
          </Text>
        </Row>
        <ProgressBar share={share} color={food.isSubject ? 'impactSourcing' : 'buttonFill'} />
      </Column>
      <GradeBadge grade={food.grade} size={24} />
      <View style={styles.action}>
        <IconButton
          variant="plain"
          icon="add-circle-outline"
          accessibilityLabel={t('guides.comparison.add', { name: food.name })}
          onPress={onAdd}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
  row: { paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: spacing.xs },
  total: { flexShrink: 0 },
  action: { marginLeft: -spacing.sm },
});
