import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FoodTile,
  LeafScene,
  ListRow,
  RowGroup,
  SectionHeader,
} from '@/components/ui';

const STEPS = [
  { name: 'write', illustration: 'basket' },
  { name: 'swap', illustration: 'beans' },
  { name: 'check', illustration: 'shopping-cart' },
] as const;

export function GettingStartedCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('progress.start.title')} />
      <RowGroup dividerInset={74}>
        {STEPS.map(({ name, illustration }) => (
          <ListRow
            key={name}
            leading={<FoodTile illustration={illustration} size={48} />}
            title={t(`progress.start.${name}.title`)}
            subtitle={t(`progress.start.${name}.message`)}
          />
        ))}
      </RowGroup>
      <Button label={t('progress.start.action')} onPress={() => router.navigate('/')} />
    </>
  );
}

export function EmptyPeriodCard({ onShowAll }: { onShowAll: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      art={<LeafScene illustration="basket" height={150} />}
      title={t('progress.emptyPeriod.title')}
      message={t('progress.emptyPeriod.message')}
    >
      <Button variant="tonal" label={t('progress.emptyPeriod.action')} onPress={onShowAll} />
    </EmptyState>
  );
}
