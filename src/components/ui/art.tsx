import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { logoColors, useTheme } from '@/theme';

import { Illustration } from './Illustration';

const SCENE_WIDTH = 320;
const SCENE_HEIGHT = 260;
const LEAF_PATH = 'M0 0C-11-7-12-22 0-34 12-22 11-7 0 0Z';
const SPRIG_LEAVES = [
  { y: -20, rotation: 52 },
  { y: -34, rotation: -52 },
  { y: -50, rotation: 46 },
  { y: -64, rotation: -46 },
  { y: -84, rotation: 0 },
];

interface SprigProps {
  x: number;
  y: number;
  scale?: number;
  rotation?: number;
  color: string;
}

/** An SVG group: a leafy stem, 118 units tall, that grows upwards from (`x`, `y`). */
export function Sprig({ x, y, scale = 1, rotation = 0, color }: SprigProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      <Path d="M0 0V-90" stroke={color} strokeWidth={2.5} strokeLinecap="round" />
      {SPRIG_LEAVES.map((leaf) => (
        <Path
          key={leaf.y}
          d={LEAF_PATH}
          fill={color}
          transform={`translate(0 ${leaf.y}) rotate(${leaf.rotation})`}
        />
      ))}
    </G>
  );
}

interface PunnetShapeProps {
  bodyColor: string;
  rimColor: string;
  slotColor: string;
}

/** An SVG group: a punnet that spans (0, 0) to (192, 98). */
export function PunnetShape({ bodyColor, rimColor, slotColor }: PunnetShapeProps): ReactNode {
  return (
    <G>
      <Path d="M10 16h172l-14 68a18 18 0 0 1-17.6 14H41.6A18 18 0 0 1 24 84Z" fill={bodyColor} />
      <Path d="M10 16h172l-1.7 8H11.7Z" fill={slotColor} opacity={0.35} />
      <Rect width={192} height={18} rx={9} fill={rimColor} />
      <Path
        d="m44 40 6 38m20-38 3 38m23-38v38m26-38-3 38m29-38-6 38"
        stroke={slotColor}
        strokeWidth={8}
        strokeLinecap="round"
      />
    </G>
  );
}

function Backdrop(): ReactNode {
  const { colors } = useTheme();
  return (
    <G>
      <Circle cx={160} cy={124} r={122} fill={colors.trackFill} />
      <Ellipse cx={160} cy={246} rx={138} ry={10} fill={colors.artGround} />
      <Sprig x={54} y={244} rotation={-16} color={colors.artLeaf} />
      <Sprig x={270} y={244} rotation={16} scale={0.8} color={colors.artLeaf} />
    </G>
  );
}

const FALLING_FOODS = [
  { name: 'strawberry', size: 50, left: 58, top: 54, rotate: '-14deg' },
  { name: 'avocado', size: 60, left: 130, top: 26, rotate: '0deg' },
  { name: 'carrot', size: 56, left: 208, top: 48, rotate: '8deg' },
];

/** Food that drops into an empty punnet. */
export function PunnetArt({ height = SCENE_HEIGHT }: { height?: number }): ReactNode {
  const { colors } = useTheme();
  const scale = height / SCENE_HEIGHT;
  return (
    <View aria-hidden>
      <Svg
        width={SCENE_WIDTH * scale}
        height={height}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Backdrop />
        <Path
          d="m94 112 10 20m56-34v24m68-8-11 19"
          stroke={colors.borderStrong}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <G transform="translate(64 148)">
          <PunnetShape
            bodyColor={colors.artPunnet}
            rimColor={colors.artPunnetRim}
            slotColor={colors.artPunnetSlot}
          />
        </G>
      </Svg>
      {FALLING_FOODS.map(({ name, size, left, top, rotate }) => (
        <View
          key={name}
          style={{
            position: 'absolute',
            left: left * scale,
            top: top * scale,
            transform: [{ rotate }],
          }}
        >
          <Illustration name={name} size={size * scale} />
        </View>
      ))}
    </View>
  );
}

interface LeafSceneProps {
  illustration?: string | null;
  height?: number;
  /** Replaces the illustration. */
  children?: ReactNode;
}

/** A disc between two sprigs, with an illustration at its centre. */
export function LeafScene({ illustration, height = 190, children }: LeafSceneProps): ReactNode {
  return (
    <View aria-hidden style={styles.scene}>
      <Svg
        width={(SCENE_WIDTH * height) / SCENE_HEIGHT}
        height={height}
        viewBox={`0 0 ${SCENE_WIDTH} ${SCENE_HEIGHT}`}
      >
        <Backdrop />
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.subject]}>
        {children ?? <Illustration name={illustration} size={height * 0.54} />}
      </View>
    </View>
  );
}

export function Logo({ size = 44 }: { size?: number }): ReactNode {
  const { background, leaf, fruit, punnet } = logoColors;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={background} />
        <Path d="M46 42C44 26 53 16 71 15c2 17-7 27-25 27Z" fill={leaf} />
        <Path d="M46 42 60 27" stroke={background} strokeWidth={2.5} strokeLinecap="round" />
        <Path d="M25.7 42a9 9 0 1 1 15.6 0Z" fill={fruit} />
        <Rect x={18} y={44.5} width={60} height={8} rx={4} fill={punnet} />
        <Path d="M23 55h50l-4.3 19.3A6 6 0 0 1 62.8 79H33.2a6 6 0 0 1-5.9-4.7Z" fill={punnet} />
        <Path
          d="m36 61.5 1.5 11M48 61.5v11M60 61.5l-1.5 11"
          stroke={background}
          strokeWidth={4}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { alignSelf: 'center' },
  subject: { alignItems: 'center', justifyContent: 'center', paddingBottom: 8 },
});
