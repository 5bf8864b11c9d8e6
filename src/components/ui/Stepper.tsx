import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/context';
import { createThemedStyles, radii } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './layout';
import { Text } from './Text';

interface StepperProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  accessibilityLabel: string;
}

export function Stepper({
  value,
  onChange,
  min = 1,
  max = 99,
  accessibilityLabel,
}: StepperProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = useServices();

  function changeValue(step: number): void {
    haptics.playSelection();
    onChange(value + step);
  }

  return (
    <Row gap={0} style={styles.track}>
      <IconButton
        variant="plain"
        icon="remove"
        accessibilityLabel={t('common.actions.decrease', { name: accessibilityLabel })}
        isDisabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <Text variant="subheading" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        variant="plain"
        icon="add"
        accessibilityLabel={t('common.actions.increase', { name: accessibilityLabel })}
        isDisabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.trackFill },
  value: { minWidth: 24 },
}));
