import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Grade, ScanSummary } from '@/api/generated';
import { Card, Column, GradeBadge, Icon, PressableScale, Row, Text } from '@/components/ui';
import { getLightShare } from '@/domain/products/history';
import { joinDetails } from '@/hooks/products/useProductText';
import { useFormat } from '@/hooks/useFormat';
import { createThemedStyles, gradeColors, radii, spacing } from '@/theme';

const MAX_BAR_HEIGHT = 44;
const MIN_BAR_HEIGHT = 3;

interface HistoryLinkCardProps {
  summary: ScanSummary | undefined;
  onPress: () => void;
}

/** A one-line summary that leads to the full history. */
export function HistoryLinkCard({ summary, onPress }: HistoryLinkCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const grades = summary?.grades.filter(({ productCount }) => productCount > 0) ?? [];
  return (
    <Card onPress={onPress} accessibilityLabel={t('products.history.open')} style={styles.link}>
      <Row gap={spacing.md}>
        <Column isFlexible gap={spacing.sm}>
          <Row isWrapping justify="space-between" gap={0} align="baseline">
            <Text weight="semibold">{t('products.history.title')}</Text>
            {summary && (
              <Text variant="small" color="textMuted">
                {t('products.history.productCount', { count: summary.productCount })}
              </Text>
            )}
          </Row>
          {grades.length > 0 && (
            <Row gap={3}>
              {grades.map(({ grade, productCount }) => (
                <View
                  key={grade}
                  style={[
                    styles.segment,
                    { flex: productCount, backgroundColor: gradeColors[grade].fill },
                  ]}
                >
                  <Text
                    variant="tab"
                    weight="semibold"
                    allowFontScaling={false}
                    style={{ color: gradeColors[grade].text }}
                  >
                    {grade}
                  </Text>
                </View>
              ))}
            </Row>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} color="textMuted" />
      </Row>
    </Card>
  );
}

interface GradeFilterCardProps {
  summary: ScanSummary;
  selectedGrades: Grade[];
  onToggleGrade: (grade: Grade) => void;
}

/** A histogram of the scanned products whose columns filter the history. */
export function GradeFilterCard({
  summary,
  selectedGrades,
  onToggleGrade,
}: GradeFilterCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatPercent, formatNumber } = useFormat();
  const lightShare = getLightShare(summary);
  const maxCount = Math.max(1, ...summary.grades.map(({ productCount }) => productCount));
  return (
    <Card>
      <Text role="heading" variant="subheading">
        {t('products.history.productCount', { count: summary.productCount })}
      </Text>
      <Text variant="small" color="textMuted">
        {joinDetails([
          lightShare > 0 && t('products.history.lightShare', { share: formatPercent(lightShare) }),
          t('products.history.gradeHint'),
        ])}
      </Text>
      <Row gap={spacing.xs} align="stretch" style={styles.histogram}>
        {summary.grades.map(({ grade, productCount }) => (
          <PressableScale
            key={grade}
            role="checkbox"
            aria-checked={selectedGrades.includes(grade)}
            aria-label={t('products.history.gradeCount', { grade, count: productCount })}
            onPress={() => onToggleGrade(grade)}
            style={[styles.column, selectedGrades.includes(grade) && styles.selectedColumn]}
          >
            <Text variant="micro" weight="semibold" maxFontSizeMultiplier={1.3}>
              {formatNumber(productCount)}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * productCount) / maxCount),
                  backgroundColor: gradeColors[grade].fill,
                },
              ]}
            />
            <GradeBadge grade={grade} />
          </PressableScale>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: { paddingVertical: spacing.md },
  segment: { minWidth: 18, paddingVertical: 1, alignItems: 'center', borderRadius: 6 },
  histogram: { marginTop: spacing.sm, marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
  column: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: 6,
    borderWidth: 1.5,
    borderColor: colors.cardFill,
    borderRadius: radii.control,
  },
  selectedColumn: { borderColor: colors.brand, backgroundColor: colors.brandSubtle },
  bar: { width: 28, borderRadius: 7, opacity: 0.55 },
}));
