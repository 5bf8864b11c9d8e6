import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProgressSwap } from '@/api/generated';
import { Column, ListRow, Tag, Text } from '@/components/ui';
import { toInlineName } from '@/domain/progress/names';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { usePersonName } from '@/hooks/progress/usePersonName';
import { useFormat } from '@/hooks/useFormat';

import { SwapPicture } from './SwapPicture';

interface SwapRowProps {
  swap: ProgressSwap;
  /** Names the person even if it is the user. */
  isHousehold: boolean;
  hasDate?: boolean;
  onPress?: () => void;
}

export function SwapRow({ swap, isHousehold, hasDate = true, onPress }: SwapRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const getPersonName = usePersonName();
  const currentUserId = useCurrentUser().id;
  const isPurchased = swap.purchasedAt !== null;

  const subtitleLines: string[] = [
    t('progress.swaps.insteadOf', { name: toInlineName(swap.fromName) }),
  ];
  if (isPurchased && swap.userId !== swap.buyerId) {
    subtitleLines.push(
      swap.userId === currentUserId
        ? t('progress.swaps.swappedByYou')
        : t('progress.swaps.swappedBy', { name: getPersonName(swap.userId, swap.userName) }),
    );
  }
  const personName = isPurchased
    ? getPersonName(swap.buyerId, swap.buyerName)
    : getPersonName(swap.userId, swap.userName);
  const caption = [
    isHousehold && personName,
    hasDate && format.formatShortDate(swap.purchasedAt ?? swap.createdAt),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <ListRow
      leading={<SwapPicture {...swap} />}
      title={swap.toName}
      subtitle={subtitleLines.join('\n')}
      onPress={onPress}
      trailing={
        <Column align="flex-end" gap={2} style={{ maxWidth: '34%' }}>
          <Tag
            tone={isPurchased ? 'brand' : 'warning'}
            label={format.formatSaving(swap.co2BeforeKg - swap.co2AfterKg)}
          />
          {caption ? (
            <Text variant="micro" color="textMuted" align="right">
              {caption}
            </Text>
          ) : null}
        </Column>
      }
    />
  );
}
