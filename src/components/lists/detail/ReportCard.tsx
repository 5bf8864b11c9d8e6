import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListReport, ReportItem, SwapPlanSummary } from '@/api/generated';
import {
  Banner,
  Column,
  Figure,
  GradeBadge,
  HeroCard,
  Icon,
  IconText,
  Illustration,
  PressableScale,
  ProgressBar,
  Row,
  Text,
} from '@/components/ui';
import { formatName } from '@/domain/formatName';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface ReportCardProps {
  report: NonNullable<ListReport>;
  swapPlan: SwapPlanSummary;
  onOpenSwapPlan: () => void;
}

export function ReportCard({ report, swapPlan, onOpenSwapPlan }: ReportCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDrivingDistance, formatKg, formatPercent } = useFormat();
  const { totalCo2Kg } = report;
  if (totalCo2Kg === null) {
    return (
      <Banner
        tone="info"
        title={t('lists.report.noEstimateTitle')}
        message={t('lists.report.noEstimateMessage')}
      />
    );
  }
  const getShare = (co2Kg: number): number =>
    totalCo2Kg > 0 ? Math.min(1, co2Kg / totalCo2Kg) : 0;

  return (
    <HeroCard testID="report" style={styles.card}>
      <Row align="flex-start">
        <Column isFlexible gap={2}>
          <Figure testID="report-total" value={totalCo2Kg} color="onHero" unitColor="onHeroMuted" />
          <IconText icon="car-outline" color="onHeroMuted">
            {t('lists.report.driving', { distance: formatDrivingDistance(totalCo2Kg) })}
          </IconText>
        </Column>
        <Column align="center" gap={2}>
          <GradeBadge grade={report.ecoScore} size={56} />
          <Text aria-hidden variant="micro" color="onHeroMuted" maxFontSizeMultiplier={1.3}>
            {t('common.ecoScore')}
          </Text>
        </Column>
      </Row>
      <Column gap={spacing.sm}>
        {report.highestImpactItems.map((item) => (
          <ImpactItem key={item.itemId} item={item} share={getShare(item.totalCo2Kg)} />
        ))}
      </Column>
      <Row isWrapping justify="space-between" rowGap={2}>
        <Text variant="micro" color="onHeroMuted">
          {t('lists.report.coverage', {
            estimatedCount: report.estimatedItemCount,
            count: report.itemCount,
          })}
        </Text>
        {report.boughtCo2Kg > 0 && (
          <Text variant="micro" color="onHeroMuted">
            {t('lists.report.split', {
              toBuy: formatKg(report.toBuyCo2Kg),
              bought: formatKg(report.boughtCo2Kg),
            })}
          </Text>
        )}
      </Row>
      {swapPlan.swapCount > 0 && (
        <PressableScale onPress={onOpenSwapPlan} style={styles.swapButton}>
          <Icon name="swap-horizontal" size={18} color="onHighlight" />
          <Text weight="semibold" color="onHighlight" style={styles.swapLabel}>
            {t('lists.report.swapsSave', {
              count: swapPlan.swapCount,
              saving: formatKg(swapPlan.savedCo2Kg),
            })}
          </Text>
          <Text variant="numericLabel" color="onHighlight" style={styles.fixedWidth}>
            −{formatPercent(getShare(swapPlan.savedCo2Kg))}
          </Text>
          <Icon name="chevron-forward" size={18} color="onHighlight" />
        </PressableScale>
      )}
    </HeroCard>
  );
}

function ImpactItem({ item, share }: { item: ReportItem; share: number }): ReactNode {
  const styles = useStyles();
  const { formatKg } = useFormat();
  return (
    <Row accessible testID="highest-impact-item">
      <Illustration name={item.illustration} size={20} />
      <Text
        variant="small"
        weight="medium"
        color="onHero"
        numberOfLines={1}
        style={styles.itemName}
      >
        {formatName(item.name)}
      </Text>
      <Column isFlexible>
        <ProgressBar share={share} height={6} color="highlight" trackColor="heroOverlay" />
      </Column>
      <Text variant="small" weight="semibold" color="onHero" align="right" style={styles.itemTotal}>
        {formatKg(item.totalCo2Kg)}
      </Text>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 10 },
  itemName: { width: '40%' },
  itemTotal: { minWidth: 52, flexShrink: 0 },
  swapButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.highlight,
  },
  swapLabel: { flex: 1 },
  fixedWidth: { flexShrink: 0 },
}));
