import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CookStep } from '@/api/generated';
import { Banner, Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import { createThemedStyles, spacing } from '@/theme';

import { StepText } from '../StepText';
import { SwapTips } from '../SwapTips';

export function Method({ steps, onEdit }: { steps: CookStep[]; onEdit: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionHeader title={t('recipes.detail.method')} />
      {steps.length === 0 ? (
        <Banner
          tone="info"
          message={t('recipes.detail.noSteps')}
          actionLabel={t('recipes.detail.addSteps')}
          onAction={onEdit}
        />
      ) : (
        <Card style={styles.card}>
          {steps.map((step, index) => (
            <Row key={index} align="flex-start" gap={spacing.md}>
              <Text variant="numericLabel" color="textMuted" style={styles.number}>
                {index + 1}
              </Text>
              <Column isFlexible gap={spacing.sm}>
                <Text style={styles.text}>
                  <StepText step={step} ingredientFont="semibold" />
                </Text>
                <SwapTips swaps={step.swaps} />
              </Column>
            </Row>
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = createThemedStyles(() => ({
  card: { gap: spacing.lg },
  number: { minWidth: 18, lineHeight: 22 },
  text: { lineHeight: 22 },
}));
