import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstacartOffer } from '@/api/generated';
import { Text } from '@/components/ui';
import { computeOfferPrice } from '@/domain/instacartOrder';
import { joinDetails, useProductText } from '@/hooks/products/useProductText';
import { useFormat } from '@/hooks/useFormat';

/** The price, brand and packages of an offer, for nesting in a line of text. */
export function OfferDetails({
  offer,
  currency,
}: {
  offer: InstacartOffer;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const size = useProductText().formatSize({ packageSize: offer.size, massKg: null });
  const price = computeOfferPrice(offer);
  const packages =
    offer.packageCount > 1 ? `${offer.packageCount} × ${size || t('instacart.package')}` : size;
  const details = joinDetails([offer.brand, packages.replaceAll(' ', '\u00a0')]);
  return (
    <>
      <Text variant="small" weight="semibold" color={price === null ? 'textMuted' : 'textPrimary'}>
        {price === null ? t('instacart.noPrice') : formatCurrency(price, currency)}
      </Text>
      {details && ` · ${details}`}
    </>
  );
}
