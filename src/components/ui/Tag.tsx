import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radii, spacing, useTheme } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Illustration } from './Illustration';
import { Row } from './layout';
import { Text } from './Text';

const PALETTES = {
  neutral: { content: 'textMuted', fill: 'trackFill' },
  brand: { content: 'brand', fill: 'brandSubtle' },
  solid: { content: 'onButton', fill: 'buttonFill' },
  warning: { content: 'onWarning', fill: 'warning' },
  hero: { content: 'onHero', fill: 'heroOverlay' },
} as const;

interface TagProps {
  label: string;
  tone?: keyof typeof PALETTES;
  icon?: IconName;
  illustration?: string | null;
}

export function Tag({ label, tone = 'neutral', icon, illustration }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { content, fill } = PALETTES[tone];
  return (
    <Row gap={5} style={[styles.tag, { backgroundColor: colors[fill] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      {illustration !== undefined && <Illustration name={illustration} size={16} />}
      <Text variant="micro" weight="semibold" color={content} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
