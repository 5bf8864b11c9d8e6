import type { TextStyle } from 'react-native';

export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  displayMedium: 'SpaceGrotesk_500Medium',
  display: 'SpaceGrotesk_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.display, fontSize: 48, lineHeight: 50, letterSpacing: -1.2 },
  title: { fontFamily: fontFamilies.display, fontSize: 32, lineHeight: 36, letterSpacing: -0.6 },
  heading: { fontFamily: fontFamilies.display, fontSize: 24, lineHeight: 28, letterSpacing: -0.3 },
  subheading: { fontFamily: fontFamilies.display, fontSize: 18, lineHeight: 24 },
  numericLabel: { fontFamily: fontFamilies.display, fontSize: 15, lineHeight: 20 },
  cookStep: { fontFamily: fontFamilies.displayMedium, fontSize: 30, lineHeight: 38 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 20, letterSpacing: -0.1 },
  small: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  micro: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.medium, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
