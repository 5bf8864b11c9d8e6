import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { spacing, useIsLargeText, useTheme } from '@/theme';

import { Column, Row } from './layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

export const IMPACT_COLORS = {
  ingredients: 'impactIngredients',
  packaging: 'impactPackaging',
  sourcing: 'impactSourcing',
  manufacturing: 'impactManufacturing',
} as const;

const LABEL_WIDTH = 100;

interface Impact {
  category: keyof typeof IMPACT_COLORS;
  share: number;
  note: string;
}

interface ImpactBarsProps {
  impacts: Impact[];
  variant?: 'bars' | 'stacked';
  hasNotes?: boolean;
}

export function ImpactBars({
  impacts,
  variant = 'bars',
  hasNotes = variant === 'stacked',
}: ImpactBarsProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap={spacing.sm}>
      {variant === 'stacked' && (
        <Row aria-hidden gap={3} style={styles.stack}>
          {impacts.map(({ category, share }) => (
            <View
              key={category}
              style={[
                styles.segment,
                { flex: share, backgroundColor: colors[IMPACT_COLORS[category]] },
              ]}
            />
          ))}
        </Row>
      )}
      {impacts.map((impact) => (
        <ImpactRow
          key={impact.category}
          impact={impact}
          hasBar={variant === 'bars'}
          hasNote={hasNotes && impact.note !== ''}
        />
      ))}
    </Column>
  );
}

interface ImpactRowProps {
  impact: Impact;
  hasBar: boolean;
  hasNote: boolean;
}

function ImpactRow({ impact, hasBar, hasNote }: ImpactRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const color = IMPACT_COLORS[impact.category];
  const bar = hasBar && <ProgressBar share={impact.share} color={color} />;
  return (
    <View accessible testID="impact-bar">
      <Row>
        {!hasBar && <View style={[styles.key, { backgroundColor: colors[color] }]} />}
        <Text
          variant="small"
          weight={hasBar ? 'medium' : 'semibold'}
          style={{ width: LABEL_WIDTH * fontScale }}
        >
          {t(`common.impacts.${impact.category}`)}
        </Text>
        <Column isFlexible>{!isLargeText && bar}</Column>
        <Text variant="small" weight="semibold" align="right" style={styles.percent}>
          {formatPercent(impact.share)}
        </Text>
      </Row>
      {isLargeText && bar}
      {hasNote && (
        <Text variant="micro" color="textMuted" style={!hasBar && styles.keyedNote}>
          {impact.note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { marginBottom: spacing.xs },
  segment: { height: 16, minWidth: 4, borderRadius: 6 },
  key: { width: 10, height: 10, borderRadius: 3 },
  keyedNote: { paddingLeft: 18 },
  percent: { minWidth: 36, flexShrink: 0 },
});
