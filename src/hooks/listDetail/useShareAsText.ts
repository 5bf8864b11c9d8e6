import { useTranslation } from 'react-i18next';

import { groupByAisle } from '@/domain/lists/aisles';
import type { ItemView, ListView } from '@/domain/lists/views';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';

/** Returns a function that shares the unpurchased items as text that can be pasted into a list. */
export function useShareAsText(list: ListView): () => Promise<void> {
  const { t } = useTranslation();
  const { formatAmount } = useFormat();
  const { shareSheet } = useServices();

  const formatHeading = (title: string): string => t('lists.detail.textHeading', { title });

  function formatLine({ quantity, unit, packageSize, name }: ItemView): string {
    const amount = packageSize
      ? `${formatAmount(quantity, null)} x ${formatAmount(packageSize.quantity, packageSize.unit)}`
      : formatAmount(quantity, unit);
    return ['-', amount, name].filter(Boolean).join(' ');
  }

  return () => {
    const unpurchasedItems = list.items.filter((item) => !item.purchased);
    const sections = groupByAisle(unpurchasedItems, list.aisleOrder).map(({ aisle, items }) =>
      [formatHeading(t(`common.aisles.${aisle}`)), ...items.map(formatLine)].join('\n'),
    );
    return shareSheet.shareText([formatHeading(list.name), ...sections].join('\n\n'));
  };
}
