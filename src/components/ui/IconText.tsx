import type { ReactNode } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './layout';
import { Text, type TextProps } from './Text';

interface IconTextProps extends TextProps {
  icon: IconName;
}

export function IconText({
  icon,
  color = 'textMuted',
  variant = 'small',
  ...textProps
}: IconTextProps): ReactNode {
  return (
    <Row gap={6} style={{ flexShrink: 1 }}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={variant} color={color} {...textProps} />
    </Row>
  );
}
