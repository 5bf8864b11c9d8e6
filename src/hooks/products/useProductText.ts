import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { useFormat } from '@/hooks/useFormat';

interface ProductText {
  /** The stated size, else the typical package's mass, else an empty string. */
  formatSize(product: Pick<ProductSummary, 'packageSize' | 'massKg'>): string;
  /** "Any brand" for a generic food, and an empty string for a product that names no brand. */
  formatBrand(product: ProductSummary): string;
  formatSubtitle(product: ProductSummary): string;
}

export function joinDetails(details: (string | null | undefined | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useProductText(): ProductText {
  const { t } = useTranslation();
  const format = useFormat();

  function formatSize({
    packageSize,
    massKg,
  }: Pick<ProductSummary, 'packageSize' | 'massKg'>): string {
    if (!packageSize) return massKg === null ? '' : format.formatMass(massKg);
    const { quantity, unit } = packageSize;
    if (unit === 'piece') return t('products.pieceCount', { count: quantity });
    if (unit === 'gram') return format.formatMass(quantity / 1000);
    return quantity < 1000
      ? format.formatConvertedAmount(Math.round(quantity), 'milliliter')
      : format.formatConvertedAmount(Math.round(quantity / 10) / 100, 'liter');
  }

  function formatBrand({ barcode, brand }: ProductSummary): string {
    return barcode === null ? t('products.generic') : (brand ?? '');
  }

  return {
    formatSize,
    formatBrand,
    formatSubtitle: (product) => joinDetails([formatBrand(product), formatSize(product)]),
  };
}
