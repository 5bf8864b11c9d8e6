import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Ellipse, G } from 'react-native-svg';

import type { Grade } from '@/api/generated';
import {
  GradeBadge,
  HeroBackground,
  Illustration,
  PunnetShape,
  Row,
  Sprig,
  Text,
} from '@/components/ui';
import { createThemedStyles, logoColors, spacing, useTheme } from '@/theme';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 340;
const MIN_SCENE_HEIGHT = 150;
/** The height that the logo, the form and the provider buttons need below the scene. */
const FORM_HEIGHT = 420;
const CORNER_RADIUS = 36;

/** From back to front. */
const FOODS = [
  { name: 'broccoli', size: 128, left: 94, top: 50, rotate: '-10deg' },
  { name: 'carrot', size: 132, left: 162, top: 40, rotate: '-24deg' },
  { name: 'grapes', size: 84, left: 238, top: 116, rotate: '14deg' },
  { name: 'avocado', size: 92, left: 74, top: 108, rotate: '-8deg' },
  { name: 'lemon', size: 66, left: 206, top: 130, rotate: '24deg' },
  { name: 'strawberry', size: 76, left: 140, top: 122, rotate: '6deg' },
];

function GradeLabel({ grade, name, style }: { grade: Grade; name: string; style: ViewStyle }) {
  const styles = useStyles();
  return (
    <Row gap={6} style={[styles.label, style]}>
      <GradeBadge grade={grade} size={24} />
      <Text variant="small" weight="semibold" color="onHighlight" allowFontScaling={false}>
        {name}
      </Text>
    </Row>
  );
}

function Scene(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <>
      <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Circle cx={195} cy={190} r={166} fill={colors.highlight} opacity={0.06} />
        <Circle cx={195} cy={190} r={130} fill={colors.highlight} opacity={0.06} />
        <G opacity={0.3}>
          <Sprig x={82} y={300} rotation={-26} scale={1.15} color={colors.highlight} />
          <Sprig x={308} y={300} rotation={26} scale={1.15} color={colors.highlight} />
        </G>
        <Ellipse cx={195} cy={302} rx={118} ry={9} fill={colors.heroInset} />
      </Svg>
      {FOODS.map(({ name, size, left, top, rotate }) => (
        <View key={name} style={[styles.food, { left, top, transform: [{ rotate }] }]}>
          <Illustration name={name} size={size} />
        </View>
      ))}
      <Svg width={SCENE_WIDTH} height={SCENE_HEIGHT} style={StyleSheet.absoluteFill}>
        <G transform="translate(80 184) scale(1.2)">
          <PunnetShape
            bodyColor={colors.onHeroMuted}
            rimColor={logoColors.punnet}
            slotColor={logoColors.background}
          />
        </G>
      </Svg>
      <GradeLabel grade="B" name={t('auth.hero.avocado')} style={styles.leftLabel} />
      <GradeLabel grade="A" name={t('auth.hero.carrots')} style={styles.rightLabel} />
    </>
  );
}

/** A punnet of fruit and vegetables, scaled to leave room for the form on a short screen. */
export function SignInHero(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const freeHeight = window.height - insets.top - insets.bottom - FORM_HEIGHT;
  const scale = Math.min(
    Math.max(freeHeight, MIN_SCENE_HEIGHT) / SCENE_HEIGHT,
    window.width / SCENE_WIDTH,
  );
  return (
    <View
      aria-hidden
      style={[
        styles.hero,
        { paddingTop: insets.top, minHeight: insets.top + SCENE_HEIGHT * scale },
      ]}
    >
      <HeroBackground />
      <View style={[styles.scene, { transform: [{ scale }] }]}>
        <Scene />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    overflow: 'hidden',
    borderBottomLeftRadius: CORNER_RADIUS,
    borderBottomRightRadius: CORNER_RADIUS,
  },
  scene: {
    position: 'absolute',
    bottom: 0,
    width: SCENE_WIDTH,
    height: SCENE_HEIGHT,
    transformOrigin: 'bottom',
  },
  food: { position: 'absolute' },
  label: {
    position: 'absolute',
    padding: 5,
    paddingRight: spacing.md,
    borderRadius: spacing.md,
    backgroundColor: colors.onHero,
  },
  leftLabel: { left: 16, top: 42, transform: [{ rotate: '-7deg' }] },
  rightLabel: { right: 22, top: 16, transform: [{ rotate: '6deg' }] },
}));
