import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import {
  CheckMark,
  Column,
  FoodTile,
  GradeBadge,
  Icon,
  Illustration,
  Row,
  Text,
} from '@/components/ui';
import type { PlannedSwap } from '@/domain/lists/swapPlan';
import { useAmountLabel } from '@/hooks/listDetail/useItemLabels';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';
import { spacing, useIsLargeText } from '@/theme';

interface SwapRowProps {
  swap: PlannedSwap;
  isSelected: boolean;
  onChange: (isSelected: boolean) => void;
}

export function SwapRow({ swap: { item, option }, isSelected, onChange }: SwapRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { haptics } = useServices();
  const isLargeText = useIsLargeText();
  const getAmountLabel = useAmountLabel();

  function toggleSelected(): void {
    haptics.playSelection();
    onChange(!isSelected);
  }

  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={toggleSelected}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <CheckMark isChecked={isSelected} />
      {!isLargeText && (
        <Row gap={3}>
          <Illustration name={item.illustration} size={24} />
          <Icon name="arrow-forward" size={13} color="textMuted" />
          <FoodTile illustration={option.illustration} size={42} />
        </Row>
      )}
      <Column isFlexible>
        <Text weight="semibold">{option.name}</Text>
        <Text variant="small" color="textMuted">
          {t('lists.plan.insteadOf', { name: item.name })}
        </Text>
        <Text variant="small" color="textMuted">
          {getAmountLabel(option)} ·{' '}
          <Text variant="small" weight="semibold" color="buttonFill">
            {t('lists.row.saves', { saving: formatKg(option.savedCo2Kg) })}
          </Text>
        </Text>
      </Column>
      <GradeBadge grade={option.grade} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  pressed: { opacity: 0.6 },
});
