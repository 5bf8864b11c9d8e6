import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HiddenSwap } from '@/api/generated';
import {
  Button,
  Card,
  ErrorState,
  FoodTile,
  ListRow,
  RowGroup,
  SectionHeader,
  SkeletonRows,
  Text,
  useSnackbar,
} from '@/components/ui';
import { useHiddenSwaps, useRestoreHiddenSwap } from '@/hooks/lists/useHiddenSwaps';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function HiddenSwapSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('settings.hiddenSwaps.title')} />
      <HiddenSwapList />
    </>
  );
}

function HiddenSwapList(): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useHiddenSwaps();
  if (!data) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={refetch} />
    ) : (
      <SkeletonRows count={2} />
    );
  }
  if (data.hiddenSwaps.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{t('settings.hiddenSwaps.empty')}</Text>
      </Card>
    );
  }
  return (
    <RowGroup>
      {data.hiddenSwaps.map((swap) => (
        <HiddenSwapRow key={`${swap.from.id}/${swap.to.id}`} {...swap} />
      ))}
    </RowGroup>
  );
}

function HiddenSwapRow({ from, to }: HiddenSwap): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const restore = useRestoreHiddenSwap();
  return (
    <ListRow
      leading={<FoodTile illustration={to.illustration} />}
      title={to.name}
      subtitle={t('settings.hiddenSwaps.insteadOf', { name: from.name })}
      trailing={
        <Button
          variant="tonal"
          size="medium"
          label={t('settings.hiddenSwaps.restore')}
          accessibilityLabel={t('settings.hiddenSwaps.restoreLabel', { name: to.name })}
          isLoading={restore.isPending}
          onPress={() =>
            restore.mutate(
              { fromFoodId: from.id, toFoodId: to.id },
              { onError: (error) => showSnackbar({ message: getErrorMessage(error) }) },
            )
          }
        />
      }
    />
  );
}
