import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { CookStep, RecipeVariant } from '@/api/generated';
import { Chip, Column, LeafScene, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { StepText } from '../StepText';
import { SwapTips } from '../SwapTips';

const MAX_LARGE_TEXT_LENGTH = 140;
const MIN_WINDOW_HEIGHT_FOR_ART = 700;

interface StepContentProps {
  variant: RecipeVariant;
  step: CookStep;
  stepIndex: number;
}

export function StepContent({ variant, step, stepIndex }: StepContentProps): ReactNode {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { height } = useWindowDimensions();
  const isTall = height >= MIN_WINDOW_HEIGHT_FOR_ART;
  const isShort = step.segments.map(({ text }) => text).join('').length <= MAX_LARGE_TEXT_LENGTH;
  const ingredients = variant.ingredients.filter(({ lineIndex }) =>
    step.lineIndexes.includes(lineIndex),
  );
  return (
    <Column gap={spacing.md}>
      {isTall && isShort && (
        <LeafScene illustration={step.illustration} height={step.swaps.length > 0 ? 120 : 190} />
      )}
      <Column gap={spacing.sm} aria-live="polite" style={styles.text}>
        <Text role="heading" weight="semibold" color="buttonFill">
          {t('recipes.cook.step', { number: stepIndex + 1, total: variant.cookSteps.length })}
        </Text>
        <Text variant="cookStep" style={!(isTall && isShort) && styles.compactText}>
          <StepText step={step} ingredientFont="display" />
        </Text>
      </Column>
      <Row isWrapping>
        {ingredients.map(({ lineIndex, name, quantity, unit, illustration }) => (
          <Chip
            key={lineIndex}
            illustration={illustration}
            label={
              quantity === null ? name : `${formatAmount(quantity, unit)} ${name.toLowerCase()}`
            }
          />
        ))}
      </Row>
      <SwapTips swaps={step.swaps} />
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.xs },
  compactText: { fontSize: 24, lineHeight: 32 },
});
