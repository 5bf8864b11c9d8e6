import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import type { Progress, PurchaseGradeCount } from '@/api/generated';
import { Card, Column, Row, SectionHeader, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { fontFamilies, gradeColors, spacing, useTheme } from '@/theme';

const MAX_BAR_HEIGHT = 64;
const MIN_BAR_HEIGHT = 3;
const MARKER_WIDTH = 14;
const MARKER_HEIGHT = 9;

/** The mix of grades as bars on the A to F scale, with the unrounded average marked below it. */
export function EcoScoreCard({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormat();
  const { grades, averageGradeRank, averageEcoScore } = progress;
  if (averageGradeRank === null || averageEcoScore === null) return null;

  const counts = grades.map((entry) => entry.purchaseCount);
  const [countOfA = 0, countOfB = 0] = counts;
  const lightShare = (countOfA + countOfB) / (progress.purchaseCount - progress.unestimatedCount);
  // Rank 1 is the centre of the first column.
  const markerPercent = ((averageGradeRank - 0.5) / grades.length) * 100;
  return (
    <>
      <SectionHeader title={t('progress.grades.title')} />
      <Card>
        <Row gap={0} align="flex-end">
          {grades.map((entry) => (
            <GradeColumn key={entry.grade} entry={entry} maxCount={Math.max(...counts)} />
          ))}
        </Row>
        <View aria-hidden style={[styles.marker, { left: `${markerPercent}%` }]}>
          <Svg width={MARKER_WIDTH} height={MARKER_HEIGHT}>
            <Polygon
              points={`${MARKER_WIDTH / 2},0 ${MARKER_WIDTH},${MARKER_HEIGHT} 0,${MARKER_HEIGHT}`}
              fill={colors.textPrimary}
            />
          </Svg>
        </View>
        <Text variant="small" color="textMuted">
          <Text variant="small" weight="semibold">
            {t('progress.grades.average', { grade: averageEcoScore })}
          </Text>
          {lightShare > 0 &&
            ` ${t('progress.grades.lightShare', { percent: formatPercent(lightShare) })}`}
        </Text>
      </Card>
    </>
  );
}

interface GradeColumnProps {
  entry: PurchaseGradeCount;
  maxCount: number;
}

function GradeColumn({ entry: { grade, purchaseCount }, maxCount }: GradeColumnProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber } = useFormat();
  const { fill, text } = gradeColors[grade];
  const height = Math.max(MIN_BAR_HEIGHT, (purchaseCount / maxCount) * MAX_BAR_HEIGHT);
  return (
    <Column
      accessible
      isFlexible
      role="img"
      aria-label={t('progress.grades.columnLabel', { grade, count: purchaseCount })}
      gap={spacing.xs}
      style={styles.column}
    >
      <Text variant="micro" weight="semibold" align="center" maxFontSizeMultiplier={1.3}>
        {formatNumber(purchaseCount)}
      </Text>
      <Svg width="100%" height={height}>
        <Rect
          x="18%"
          width="64%"
          height={height}
          rx={Math.min(7, height / 2)}
          fill={purchaseCount > 0 ? fill : colors.trackFill}
        />
      </Svg>
      <View style={[styles.swatch, { backgroundColor: fill }]}>
        <Text variant="small" allowFontScaling={false} style={[styles.letter, { color: text }]}>
          {grade}
        </Text>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { paddingHorizontal: 2 },
  swatch: { height: 26, alignItems: 'center', justifyContent: 'center', borderRadius: 8 },
  letter: { fontFamily: fontFamilies.bold },
  marker: {
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    marginTop: spacing.xs,
    marginBottom: 6,
  },
});
