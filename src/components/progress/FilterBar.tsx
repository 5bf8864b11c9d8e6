import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { zProgressDays, zProgressScope } from '@/api/generated/zod.gen';
import { Row, SegmentedControl } from '@/components/ui';
import type { ProgressFilter } from '@/domain/progress/filter';
import { spacing } from '@/theme';

interface FilterBarProps {
  filter: ProgressFilter;
  onChange: (filter: ProgressFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={styles.bar}>
      <SegmentedControl
        variant="primary"
        accessibilityLabel={t('progress.filter.scopeLabel')}
        options={zProgressScope.options.map((scope) => ({
          value: scope,
          label: t(`progress.filter.scopes.${scope}`),
        }))}
        value={filter.scope}
        onChange={(scope) => onChange({ ...filter, scope })}
        style={styles.control}
      />
      <SegmentedControl
        accessibilityLabel={t('progress.filter.periodLabel')}
        options={zProgressDays.options.map((days) => ({
          value: days,
          label: t(`progress.filter.shortPeriods.${days}`),
          accessibilityLabel: t(`progress.filter.periods.${days}`),
        }))}
        value={filter.days}
        onChange={(days) => onChange({ ...filter, days })}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  control: { flexGrow: 1 },
});
