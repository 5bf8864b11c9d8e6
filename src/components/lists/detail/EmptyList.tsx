import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Chip, EmptyState, PunnetArt, Row } from '@/components/ui';

const STARTERS = [
  { key: 'banana', illustration: 'banana' },
  { key: 'bread', illustration: 'bread' },
  { key: 'egg', illustration: 'egg' },
  { key: 'milk', illustration: 'glass-of-milk' },
  { key: 'tomato', illustration: 'tomato' },
] as const;

export function EmptyList({ onAdd }: { onAdd: (texts: string[]) => void }): ReactNode {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  return (
    <EmptyState
      art={<PunnetArt height={Math.min(210, height * 0.22)} />}
      title={t('lists.detail.emptyTitle')}
      message={t('lists.detail.emptyMessage')}
    >
      <Row isWrapping justify="center">
        {STARTERS.map(({ key, illustration }) => {
          const name = t(`lists.detail.starters.${key}`);
          return (
            <Chip
              key={key}
              label={name}
              accessibilityLabel={t('lists.add.suggestion', { name })}
              illustration={illustration}
              onPress={() => onAdd([name])}
            />
          );
        })}
      </Row>
    </EmptyState>
  );
}
