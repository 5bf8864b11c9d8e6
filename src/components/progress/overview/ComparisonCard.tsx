import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Progress, ProgressDays } from '@/api/generated';
import { GradeBadge, Icon, Row, RowGroup, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { sizes, spacing } from '@/theme';

interface ComparisonCardProps {
  progress: Progress;
  days: ProgressDays;
}

export function ComparisonCard({ progress, days }: ComparisonCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { previousPeriod } = progress;
  if (!previousPeriod || days === 'all') return null;
  return (
    <>
      <SectionHeader title={t('progress.comparison.title', { days })} />
      <RowGroup dividerInset={14}>
        <ComparisonRow
          label={t('progress.avoided.title')}
          previous={formatKg(previousPeriod.co2AvoidedKg)}
          current={formatKg(progress.co2AvoidedKg)}
        />
        <ComparisonRow
          label={t('progress.totalFootprint')}
          previous={formatKg(previousPeriod.totalFootprintKg)}
          current={formatKg(progress.totalFootprintKg)}
        />
        {previousPeriod.averageEcoScore && progress.averageEcoScore && (
          <ComparisonRow
            label={t('common.ecoScore')}
            previous={previousPeriod.averageEcoScore}
            current={progress.averageEcoScore}
            previousContent={<GradeBadge grade={previousPeriod.averageEcoScore} size={24} />}
            currentContent={<GradeBadge grade={progress.averageEcoScore} size={24} />}
          />
        )}
      </RowGroup>
    </>
  );
}

interface ComparisonRowProps {
  label: string;
  previous: string;
  current: string;
  /** Replace the text of `previous` and `current` on screen. */
  previousContent?: ReactNode;
  currentContent?: ReactNode;
}

function ComparisonRow({
  label,
  previous,
  current,
  previousContent,
  currentContent,
}: ComparisonRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row
      accessible
      isWrapping
      role="group"
      aria-label={t('progress.comparison.rowLabel', { label, previous, current })}
      justify="space-between"
      style={styles.row}
    >
      <Text weight="medium">{label}</Text>
      <Row>
        {previousContent ?? (
          <Text variant="small" color="textMuted">
            {previous}
          </Text>
        )}
        <Icon name="arrow-forward" size={14} color="textMuted" />
        {currentContent ?? <Text variant="numericLabel">{current}</Text>}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingHorizontal: 14, paddingVertical: spacing.md },
});
