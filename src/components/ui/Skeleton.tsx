import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, sizes, spacing, useTheme } from '@/theme';

import { Column, Row } from './layout';
import { RowGroup } from './RowGroup';
import { Text } from './Text';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  radius = radii.card,
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.trackFill },
        pulseStyle,
      ]}
    />
  );
}

export function SkeletonRows({ count = 4 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <RowGroup>
        {Array.from({ length: count }, (_, index) => (
          <Row key={index} gap={spacing.md} style={styles.row}>
            <Skeleton width={40} height={40} radius={12} />
            <Column isFlexible gap={spacing.sm}>
              <Skeleton width={index % 2 === 0 ? '60%' : '45%'} height={12} />
              <Skeleton width="28%" height={10} />
            </Column>
            <Skeleton width={28} height={28} radius={9} />
          </Row>
        ))}
      </RowGroup>
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      align="center"
      justify="center"
      gap={spacing.md}
      style={styles.loading}
    >
      <ActivityIndicator color={colors.brand} aria-hidden />
      <Text color="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingHorizontal: 14 },
  loading: { flexGrow: 1, padding: spacing.xl },
});
