import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Progress, ProgressSwap } from '@/api/generated';
import { IconTile, ListRow, RowGroup, SectionHeader, Text } from '@/components/ui';
import type { ProgressFilter } from '@/domain/progress/filter';
import { spacing } from '@/theme';

import { SWAP_DIVIDER_INSET } from '../SwapPicture';
import { SwapRow } from '../SwapRow';
import { SectionLink } from './SectionLink';

const COLLAPSED_SWAP_COUNT = 3;

interface RecentSwapsProps {
  swaps: ProgressSwap[];
  filter: ProgressFilter;
}

export function RecentSwaps({ swaps, filter }: RecentSwapsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('progress.swaps.recent')}>
        {swaps.length > 0 && (
          <SectionLink
            label={t('progress.seeAll')}
            accessibilityLabel={t('progress.swaps.seeAll')}
            onPress={() => router.push({ pathname: '/swaps', params: filter })}
          />
        )}
      </SectionHeader>
      <RowGroup dividerInset={SWAP_DIVIDER_INSET}>
        {swaps.length === 0 && (
          <ListRow
            leading={<IconTile icon="swap-horizontal" size={40} />}
            title={t('progress.swaps.emptyTitle')}
            subtitle={t('progress.swaps.emptyMessage')}
          />
        )}
        {swaps.slice(0, COLLAPSED_SWAP_COUNT).map((swap) => (
          <SwapRow key={swap.id} swap={swap} isHousehold={filter.scope === 'household'} />
        ))}
      </RowGroup>
    </>
  );
}

interface PendingSwapsProps {
  progress: Progress;
  isHousehold: boolean;
}

export function PendingSwaps({ progress, isHousehold }: PendingSwapsProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { pendingSwaps, pendingSwapCount } = progress;
  if (pendingSwaps.length === 0) return null;

  const visibleSwaps = isExpanded ? pendingSwaps : pendingSwaps.slice(0, COLLAPSED_SWAP_COUNT);
  return (
    <>
      <SectionHeader title={t('progress.swaps.pending')}>
        {pendingSwaps.length > COLLAPSED_SWAP_COUNT && (
          <SectionLink
            label={t(isExpanded ? 'progress.showLess' : 'progress.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      <RowGroup dividerInset={SWAP_DIVIDER_INSET}>
        {visibleSwaps.map((swap) => (
          <SwapRow
            key={swap.id}
            swap={swap}
            isHousehold={isHousehold}
            onPress={() => router.push(`/list/${swap.listId}`)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="textMuted" style={styles.note}>
        {t('progress.swaps.pendingNote', { count: pendingSwapCount })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: -spacing.xs, paddingHorizontal: spacing.xs },
});
