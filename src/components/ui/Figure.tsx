import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useFormat';
import type { ColorName, TextVariant } from '@/theme';

import { AnimatedNumber } from './AnimatedNumber';
import { Row } from './layout';
import { Text } from './Text';

interface FigureProps {
  value: number;
  /** Defaults to "kg CO₂e". */
  unit?: string;
  format?: (value: number) => string;
  variant?: TextVariant;
  color?: ColorName;
  unitColor?: ColorName;
  testID?: string;
}

/** A large animated figure with its unit on the same baseline. */
export function Figure({
  value,
  unit,
  format,
  variant = 'display',
  color,
  unitColor = 'textMuted',
  testID,
}: FigureProps): ReactNode {
  const { t } = useTranslation();
  const { formatCo2Value } = useFormat();
  return (
    <Row accessible isWrapping align="baseline" gap={6} rowGap={0}>
      <AnimatedNumber
        value={value}
        format={format ?? formatCo2Value}
        variant={variant}
        color={color}
        testID={testID}
      />
      <Text weight="medium" color={unitColor}>
        {unit ?? t('common.co2Unit')}
      </Text>
    </Row>
  );
}

/** A row's footprint: a bold figure and a muted "kg". */
export function Co2Label({ kg }: { kg: number }): ReactNode {
  const { t } = useTranslation();
  const { formatCo2Value } = useFormat();
  return (
    <Text variant="small" color="textMuted" maxFontSizeMultiplier={1.4} style={{ flexShrink: 0 }}>
      <Text variant="numericLabel" maxFontSizeMultiplier={1.4}>
        {formatCo2Value(kg)}
      </Text>{' '}
      {t('common.kgUnit')}
    </Text>
  );
}
