import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Progress, ProgressBucket, ProgressDays } from '@/api/generated';
import { Card, Column, IconText, Row, Text } from '@/components/ui';
import { parseDate } from '@/domain/formatDate';
import { getDirection, getRelativeChange } from '@/domain/progress/change';
import { getBarHeights, getChartLayout } from '@/domain/progress/chart';
import { useFormat } from '@/hooks/useFormat';
import { useLocale } from '@/hooks/useLocale';
import { useServices } from '@/services/context';
import { spacing } from '@/theme';

import { LegendSwatch } from './ChartBar';
import { ChartColumn } from './ChartColumn';

const TREND_ICONS = { down: 'trending-down', steady: 'remove', up: 'trending-up' } as const;

interface FootprintChartProps {
  progress: Progress;
  days: ProgressDays;
}

function useBucketFormatters(unit: Progress['bucketUnit']) {
  const { t } = useTranslation();
  const { formatShortDate, formatKg } = useFormat();
  const locale = useLocale();
  const formatMonth = (date: string, options: Intl.DateTimeFormatOptions): string =>
    parseDate(date).toLocaleDateString(locale, options);
  return {
    formatAxisLabel: ({ startDate, endDate }: ProgressBucket): string =>
      unit === 'week' ? formatShortDate(startDate) : formatMonth(endDate, { month: 'short' }),
    formatRange: ({ startDate, endDate }: ProgressBucket): string =>
      unit === 'week'
        ? [...new Set([startDate, endDate])].map(formatShortDate).join(' – ')
        : formatMonth(endDate, { month: 'long', year: 'numeric' }),
    formatValues: ({ footprintKg, avoidedKg, purchaseCount }: ProgressBucket): string =>
      purchaseCount === 0
        ? t('progress.chart.noPurchases')
        : t('progress.chart.values', {
            footprint: formatKg(footprintKg),
            avoided: formatKg(avoidedKg),
          }),
  };
}

/** Each bar is a button whose label reads its dates and values. */
export function FootprintChart({ progress, days }: FootprintChartProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { formatNumber } = useFormat();
  const { buckets, bucketUnit } = progress;
  const { formatAxisLabel, formatRange, formatValues } = useBucketFormatters(bucketUnit);
  const scrollView = useRef<ScrollView>(null);
  const [selectedEndDate, setSelectedEndDate] = useState<string | null>(null);
  const selectedBucket = buckets.find((bucket) => bucket.endDate === selectedEndDate);
  const { barWidth, labelInterval, hasValueLabels } = getChartLayout(buckets.length);

  function toggleBucket(bucket: ProgressBucket): void {
    haptics.playSelection();
    setSelectedEndDate(bucket === selectedBucket ? null : bucket.endDate);
  }

  return (
    <Card style={styles.card}>
      <Row isWrapping justify="space-between">
        <Text role="heading" variant="numericLabel">
          {t(`progress.chart.titles.${bucketUnit}`)}
        </Text>
        <ChartLegend />
      </Row>
      <ScrollView
        ref={scrollView}
        horizontal
        bounces={false}
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
        style={styles.plot}
        contentContainerStyle={styles.columns}
      >
        {getBarHeights(buckets).map((heights, index) => {
          const bucket = buckets[index]!;
          const indexFromEnd = buckets.length - 1 - index;
          const axisLabel = indexFromEnd === 0 ? t('progress.chart.now') : formatAxisLabel(bucket);
          const hasValue = hasValueLabels && bucket.footprintKg > 0;
          const digitCount = bucket.footprintKg < 10 ? 1 : 0;
          return (
            <ChartColumn
              key={bucket.endDate}
              heights={heights}
              barWidth={barWidth}
              accessibilityLabel={`${formatRange(bucket)}, ${formatValues(bucket)}`}
              axisLabel={indexFromEnd % labelInterval === 0 ? axisLabel : undefined}
              valueLabel={hasValue ? formatNumber(bucket.footprintKg, digitCount) : undefined}
              isLatest={indexFromEnd === 0}
              isDimmed={selectedBucket !== undefined && selectedBucket !== bucket}
              onPress={() => toggleBucket(bucket)}
            />
          );
        })}
      </ScrollView>
      <Column aria-live="polite">
        {selectedBucket ? (
          <Row isWrapping justify="space-between" gap={0} style={styles.readout}>
            <Text variant="small" weight="semibold">
              {formatRange(selectedBucket)}
            </Text>
            <Text variant="small" color="textMuted">
              {formatValues(selectedBucket)}
            </Text>
          </Row>
        ) : (
          <FootprintTrend progress={progress} days={days} />
        )}
      </Column>
    </Card>
  );
}

function ChartLegend(): ReactNode {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap={spacing.md}>
      {(['footprint', 'avoided'] as const).map((series) => (
        <Row key={series} gap={5}>
          <LegendSwatch isAvoided={series === 'avoided'} />
          <Text variant="micro" color="textMuted">
            {t(`progress.series.${series}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

function FootprintTrend({ progress, days }: FootprintChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const previousKg = progress.previousPeriod?.totalFootprintKg ?? 0;
  const change = getRelativeChange(progress.totalFootprintKg, previousKg);
  if (change === null || days === 'all') {
    return <IconText icon="hand-left-outline">{t('progress.chart.hint')}</IconText>;
  }
  const direction = getDirection(change);
  return (
    <IconText icon={TREND_ICONS[direction]} color={direction === 'down' ? 'brand' : 'textMuted'}>
      {t(`progress.chart.trends.${direction}`, { percent: formatPercent(Math.abs(change)), days })}
    </IconText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingVertical: 14 },
  plot: { marginHorizontal: -spacing.lg },
  columns: { flexGrow: 1, paddingHorizontal: spacing.lg },
  readout: { columnGap: spacing.sm },
});
