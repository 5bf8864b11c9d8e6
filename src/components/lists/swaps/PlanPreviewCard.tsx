import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Grade } from '@/api/generated';
import {
  AnimatedNumber,
  Column,
  GradeBadge,
  HeroCard,
  Icon,
  IconText,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import type { PlanPreview } from '@/domain/lists/swapPlan';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles, radii, spacing, type ColorName } from '@/theme';

export function PlanPreviewCard({ preview }: { preview: PlanPreview }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCo2, formatDrivingDistance, formatPercent } = useFormat();
  return (
    <HeroCard testID="plan-preview" style={styles.card}>
      <Row justify="space-between" align="flex-end">
        <Total
          label={t('lists.plan.now')}
          co2Kg={preview.beforeCo2Kg}
          grade={preview.beforeGrade}
          color="onHeroMuted"
        />
        <Column align="center" style={styles.arrow}>
          <Text variant="micro" weight="semibold" color="highlight" maxFontSizeMultiplier={1.2}>
            −{formatPercent(preview.savedShare)}
          </Text>
          <Icon name="arrow-forward" color="onHeroMuted" />
        </Column>
        <Total
          label={t('lists.plan.withSwaps')}
          co2Kg={preview.afterCo2Kg}
          grade={preview.afterGrade}
          color="highlight"
        />
      </Row>
      <View>
        <View style={styles.savedOutline} />
        <ProgressBar
          share={1 - preview.savedShare}
          height={12}
          color="highlight"
          trackColor={null}
        />
      </View>
      <Row isWrapping justify="space-between" gap={spacing.xs}>
        <IconText icon="car-outline" color="onHeroMuted">
          {t('lists.plan.lessDriving', { distance: formatDrivingDistance(preview.savedCo2Kg) })}
        </IconText>
        <Text variant="small" weight="semibold" color="onHero" aria-live="polite">
          {t('lists.plan.saved', { saving: formatCo2(preview.savedCo2Kg) })}
        </Text>
      </Row>
    </HeroCard>
  );
}

interface TotalProps {
  label: string;
  co2Kg: number;
  grade: Grade;
  color: ColorName;
}

function Total({ label, co2Kg, grade, color }: TotalProps): ReactNode {
  const styles = useStyles();
  const { formatCo2Value } = useFormat();
  return (
    <Column accessible style={styles.total}>
      <Text variant="small" color="onHeroMuted">
        {label}
      </Text>
      <Row>
        <AnimatedNumber variant="title" color={color} value={co2Kg} format={formatCo2Value} />
        <GradeBadge grade={grade} />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md },
  total: { flexShrink: 1, minWidth: 96 },
  arrow: { paddingBottom: 6 },
  savedOutline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.onHeroMuted,
    borderRadius: radii.pill,
  },
}));
