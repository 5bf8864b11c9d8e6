export { avatarColors, gradeColors, logoColors, type ColorName } from './colors';
export { getTileRadius, motion, radii, shadows, sizes, spacing } from './metrics';
export { createThemedStyles, ThemeProvider, useTheme } from './ThemeProvider';
export { fontFamilies, typography, type TextVariant } from './typography';
export { useAppFonts } from './useAppFonts';
export { getIllustration } from './illustrations';
export { useIsLargeText } from './useIsLargeText';
