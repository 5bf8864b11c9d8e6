import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useRecipeImageSource } from '@/hooks/recipes/useRecipeImageSource';
import { createThemedStyles, radii, spacing } from '@/theme';

const HEIGHT_SHARE = 0.26;
const HEIGHT_SHARE_WITH_KEYBOARD = 0.14;

/** A full-width, scrollable view of the user's photo, to keep above a form. */
export function SourcePhoto({ imagePath }: { imagePath: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const heightShare = useKeyboardState(({ isVisible }) =>
    isVisible ? HEIGHT_SHARE_WITH_KEYBOARD : HEIGHT_SHARE,
  );
  const source = useRecipeImageSource(imagePath);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  return (
    <View style={[styles.frame, { height: height * heightShare }]}>
      <ScrollView maximumZoomScale={3} keyboardShouldPersistTaps="always">
        <Image
          source={source}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel={t('recipes.photo.yourPhoto')}
          onLoad={(event) => setAspectRatio(event.source.width / event.source.height)}
          style={{ width: '100%', aspectRatio }}
        />
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.trackFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: radii.card,
  },
}));
