import { useTranslation } from 'react-i18next';

import type { ListItem } from '@/api/generated';
import type { ListView } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useFormat } from '@/hooks/useFormat';

type ItemAmount = Pick<ListItem, 'quantity' | 'unit' | 'massKg'> &
  Partial<Pick<ListItem, 'packageSize'>>;

/** Returns a function that gives an item's amount as written, or else the amount that was assumed. */
export function useAmountLabel(): (item: ItemAmount) => string {
  const { t } = useTranslation();
  const { formatAmount, formatMass } = useFormat();
  return ({ quantity, unit, massKg, packageSize }) => {
    if (quantity !== null && packageSize) {
      return `${formatAmount(quantity, unit)} × ${formatAmount(packageSize.quantity, packageSize.unit)}`;
    }
    if (quantity !== null) return formatAmount(quantity, unit ?? 'piece');
    return massKg ? t('lists.row.about', { amount: formatMass(massKg) }) : '';
  };
}

/** Returns a function that says who bought an item or, until then, who added it. */
export function useAuthorLabel(
  list: Pick<ListView, 'members' | 'formerMembers'>,
): (item: ListItem) => string {
  const { t } = useTranslation();
  const user = useCurrentUser();
  return (item) => {
    const authorId = item.purchased ? item.purchasedBy : item.addedBy;
    if (authorId === user.id)
      return t(item.purchased ? 'lists.row.boughtByYou' : 'lists.item.addedByYou');
    const author = [...list.members, ...list.formerMembers].find(({ id }) => id === authorId);
    const name = author?.displayName || t('lists.someone');
    return t(item.purchased ? 'lists.row.boughtBy' : 'lists.item.addedBy', { name });
  };
}
