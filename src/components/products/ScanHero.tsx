import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { Button, Column, HeroCard, Row, Text } from '@/components/ui';
import { spacing, useTheme } from '@/theme';

import { Viewfinder } from './Viewfinder';

const ART_SIZE = 116;
const MAX_FONT_SCALE_WITH_ART = 1.3;
/** The left edge and the width of each bar. */
const BARS = [
  [26, 3],
  [31, 1.5],
  [35, 4],
  [41, 1.5],
  [45, 2],
  [50, 4],
  [56, 1.5],
  [60, 3],
  [65, 1.5],
  [69, 4],
  [75, 2],
  [80, 1.5],
  [84, 3],
  [89, 1.5],
] as const;
const BARS_PATH = BARS.map(([x, width]) => `M${x} 39h${width}v38h${-width}z`).join('');

export function ScanHero({ onScan }: { onScan: () => void }): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <HeroCard>
      <Row gap={spacing.lg}>
        <Column isFlexible gap={spacing.sm}>
          <Text variant="heading" color="onHero" style={{ maxWidth: 150 * fontScale }}>
            {t('products.hero.title')}
          </Text>
          <Text variant="small" color="onHeroMuted" style={styles.message}>
            {t('products.hero.message')}
          </Text>
          <Button
            variant="highlight"
            size="medium"
            icon="barcode-outline"
            label={t('products.scanner.title')}
            onPress={onScan}
          />
        </Column>
        {fontScale <= MAX_FONT_SCALE_WITH_ART && (
          <BarcodeArt size={Math.min(ART_SIZE, width - 274)} />
        )}
      </Row>
    </HeroCard>
  );
}

function BarcodeArt({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Viewfinder width={size} height={size} color="highlight" />
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox={`0 0 ${ART_SIZE} ${ART_SIZE}`}>
          <G transform="rotate(-6 58 58)">
            <Rect x={16} y={27} width={84} height={62} rx={12} fill={colors.onHero} />
            <Path d={BARS_PATH} fill={colors.onHighlight} />
          </G>
          <Path d="M9 58h98" stroke={colors.highlight} strokeWidth={3} strokeLinecap="round" />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: spacing.xs },
});
