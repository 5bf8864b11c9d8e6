import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { SwapOption } from '@/api/generated';
import {
  Button,
  Card,
  Column,
  FoodTile,
  GradeBadge,
  PressableScale,
  Row,
  Text,
} from '@/components/ui';
import { useAmountLabel } from '@/hooks/listDetail/useItemLabels';
import { useFormat } from '@/hooks/useFormat';
import { sizes, spacing } from '@/theme';

/** Two cards fit side by side on the narrowest phone, and stack under a larger font scale. */
const MIN_WIDTH = 150;

interface SwapCardProps {
  option: SwapOption;
  isPrimary: boolean;
  isLoading: boolean;
  isDisabled: boolean;
  onSwap: () => void;
  onHide: () => void;
}

export function SwapCard({
  option,
  isPrimary,
  isLoading,
  isDisabled,
  onSwap,
  onHide,
}: SwapCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent, formatSaving } = useFormat();
  const getAmountLabel = useAmountLabel();
  const { fontScale } = useWindowDimensions();
  const { name } = option;
  return (
    <Card
      testID="swap-card"
      isPadded={false}
      style={[styles.card, { flexBasis: MIN_WIDTH * fontScale }]}
    >
      <Row gap={spacing.xs} align="flex-start">
        <FoodTile illustration={option.illustration} size={42} />
        <Column isFlexible align="flex-end">
          <Text variant="subheading" color="buttonFill">
            {formatSaving(option.savedCo2Kg)}
          </Text>
          {(option.isBiggest || option.isClosest) && (
            <Text variant="micro" color="textMuted" align="right">
              {t(option.isBiggest ? 'lists.swap.biggest' : 'lists.swap.closest')}
            </Text>
          )}
        </Column>
      </Row>
      <Row gap={spacing.xs}>
        <Column isFlexible>
          <Text weight="semibold">{name}</Text>
          <Text variant="micro" color="textMuted">
            {getAmountLabel(option)} ·{' '}
            {t('lists.swap.reduction', { percent: formatPercent(option.savedShare) })}
          </Text>
        </Column>
        <GradeBadge grade={option.grade} size={24} />
      </Row>
      <Text variant="micro" color="textMuted" style={styles.tip}>
        {option.tip}
      </Text>
      <Column>
        <Button
          size="medium"
          variant={isPrimary ? 'primary' : 'tonal'}
          icon="swap-horizontal"
          label={t('lists.swap.action')}
          accessibilityLabel={t('lists.swap.actionLabel', { name })}
          isLoading={isLoading}
          isDisabled={isDisabled && !isLoading}
          onPress={onSwap}
        />
        <PressableScale
          aria-label={t('lists.swap.hideLabel', { name })}
          disabled={isDisabled}
          onPress={onHide}
          style={styles.hideButton}
        >
          <Text variant="small" weight="medium" color="textMuted">
            {t('lists.swap.hide')}
          </Text>
        </PressableScale>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexShrink: 1, gap: spacing.sm, padding: spacing.md, paddingBottom: 0 },
  tip: { flexGrow: 1 },
  hideButton: { minHeight: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
