import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme';

/** Fills its parent with the hero gradient and two faint leaves. */
export function HeroBackground({ radius = 0 }: { radius?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.clip, { borderRadius: radius }]}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        start={{ x: 0.2, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={260} height={220} viewBox="0 0 260 220" style={styles.leaves}>
        <Path
          d="M112 224C84 110 146 26 276 14c14 122-48 202-164 210Z"
          fill={colors.highlight}
          opacity={0.055}
        />
        <Path
          d="M132 226C40 214 2 156 14 66c88 10 132 68 118 160Z"
          fill={colors.highlight}
          opacity={0.04}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  leaves: { position: 'absolute', right: 0, bottom: 0 },
});
