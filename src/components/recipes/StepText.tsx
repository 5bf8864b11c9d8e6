import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import type { CookStep } from '@/api/generated';
import { fontFamilies, useTheme } from '@/theme';

interface StepTextProps {
  step: CookStep;
  ingredientFont: keyof typeof fontFamilies;
}

/** The words of a step with its ingredients emphasised, to nest in a Text. */
export function StepText({ step, ingredientFont }: StepTextProps): ReactNode {
  const { colors } = useTheme();
  return step.segments.map(({ text, isIngredient }, index) =>
    isIngredient ? (
      <NativeText
        key={index}
        style={{ color: colors.buttonFill, fontFamily: fontFamilies[ingredientFont] }}
      >
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}
