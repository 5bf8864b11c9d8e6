import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors, radii, useTheme, type ColorName } from '@/theme';

import { Row } from './layout';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 3;

interface CircleProps {
  text: string;
  size: number;
  colorIndex: number;
}

function Circle({ text, size, colorIndex }: CircleProps): ReactNode {
  const backgroundColor = avatarColors.fills[colorIndex % avatarColors.fills.length];
  const textStyle = { color: avatarColors.text, fontSize: size * 0.42, lineHeight: size * 0.56 };
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text weight="semibold" allowFontScaling={false} style={textStyle}>
        {text}
      </Text>
    </View>
  );
}

interface AvatarProps {
  name: string;
  size?: number;
  /** The person's index among the members, which selects the fill. */
  colorIndex?: number;
}

export function Avatar({ name, size = 40, colorIndex = 0 }: AvatarProps): ReactNode {
  const [initial = '?'] = name.trim();
  return <Circle text={initial.toUpperCase()} size={size} colorIndex={colorIndex} />;
}

interface AvatarGroupProps {
  names: string[];
  size?: number;
  /** The colour of the surface behind the group. */
  ringColor?: ColorName;
}

export function AvatarGroup({
  names,
  size = 28,
  ringColor = 'cardFill',
}: AvatarGroupProps): ReactNode {
  const { colors } = useTheme();
  const visibleNames =
    names.length > MAX_AVATAR_COUNT ? names.slice(0, MAX_AVATAR_COUNT - 1) : names;
  const hiddenCount = names.length - visibleNames.length;
  const ringStyle = [styles.ring, { backgroundColor: colors[ringColor] }];
  return (
    <Row gap={0} role="img" aria-label={names.join(', ')} style={styles.group}>
      {visibleNames.map((name, index) => (
        <View key={index} style={ringStyle}>
          <Avatar name={name} size={size} colorIndex={index} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={ringStyle}>
          <Circle text={`+${hiddenCount}`} size={size} colorIndex={visibleNames.length} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  group: { paddingLeft: 8 },
  ring: { marginLeft: -8, padding: 2, borderRadius: radii.pill },
});
