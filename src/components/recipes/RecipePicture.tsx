import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/ui';
import { useRecipeImageSource } from '@/hooks/recipes/useRecipeImageSource';
import { getIllustration, getTileRadius, motion, useTheme } from '@/theme';

interface RecipePictureProps {
  illustration: string;
  imagePath: string | null;
  height: number;
  /** Without it, the picture fills its parent's width. */
  width?: number;
  radius?: number;
}

/** The recipe's stored image, over an illustration that shows until the image has loaded. */
export function RecipePicture({
  illustration,
  imagePath,
  height,
  width,
  radius = getTileRadius(height),
}: RecipePictureProps): ReactNode {
  const { colors } = useTheme();
  const source = useRecipeImageSource(imagePath);
  const backgroundColor = colors[getIllustration(illustration).tileColor];
  return (
    <View
      aria-hidden
      style={[styles.picture, { width, height, borderRadius: radius, backgroundColor }]}
    >
      <Illustration name={illustration} size={Math.round(height * 0.68)} />
      {source && (
        <Image
          source={source}
          recyclingKey={imagePath}
          cachePolicy="memory"
          transition={motion.fadeDurationMs}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
