import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, getTileRadius, gradeColors, useTheme } from '@/theme';

import { Text } from './Text';

interface GradeBadgeProps {
  /** Null draws an empty dashed badge. */
  grade: keyof typeof gradeColors | null;
  size?: number;
  isStale?: boolean;
  isOnHero?: boolean;
}

export function GradeBadge({
  grade,
  size = 28,
  isStale = false,
  isOnHero = false,
}: GradeBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const palette = grade && !isStale ? gradeColors[grade] : null;
  const outlineColor = isOnHero ? colors.onHeroMuted : colors.textMuted;
  const label = grade
    ? t(isStale ? 'common.grade.staleLabel' : 'common.grade.label', { grade })
    : t('common.grade.none');
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[
        styles.badge,
        { width: size, height: size, borderRadius: getTileRadius(size) },
        palette
          ? { backgroundColor: palette.fill }
          : [styles.dashed, { borderColor: outlineColor }],
      ]}
    >
      <Text
        allowFontScaling={false}
        style={{
          color: palette?.text ?? outlineColor,
          fontFamily: fontFamilies.bold,
          fontSize: size * 0.54,
          lineHeight: size * 0.7,
        }}
      >
        {grade ?? '–'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  dashed: { borderWidth: 1.5, borderStyle: 'dashed' },
});
