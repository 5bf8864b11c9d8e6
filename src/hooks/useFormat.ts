import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnitSystem } from '@/api/generated';
import { convertAmount, convertMass, formatFraction, type Amount } from '@/domain/formatAmount';
import { countDaysBefore, formatDate, formatShortDate, parseDate } from '@/domain/formatDate';
import { formatCo2Value, formatNumber, getDrivingDistance } from '@/domain/formatNumber';

import { useOptionalUser } from './account/useCurrentUser';
import { useLocale } from './useLocale';

interface FormatContext {
  t: TFunction;
  locale: string;
  system: UnitSystem;
}

function createFigureFormatters({ t, locale, system }: FormatContext) {
  const formatKg = (kg: number): string =>
    t('common.format.amount', { value: formatCo2Value(kg, locale), unit: t('common.kgUnit') });
  return {
    formatNumber: (value: number, maximumFractionDigits = 2): string =>
      formatNumber(value, locale, { maximumFractionDigits }),
    formatPercent: (share: number): string => formatNumber(share, locale, { style: 'percent' }),
    formatCurrency: (amount: number, currency: string): string =>
      formatNumber(amount, locale, { style: 'currency', currency }),
    formatCo2Value: (kg: number): string => formatCo2Value(kg, locale),
    formatKg,
    formatCo2: (kg: number): string =>
      t('common.format.amount', { value: formatCo2Value(kg, locale), unit: t('common.co2Unit') }),
    /** Formats a positive saving as a reduction, such as "−16.8 kg". */
    formatSaving: (savedKg: number): string =>
      `${savedKg < 0 ? '+' : '−'}${formatKg(Math.abs(savedKg))}`,
    formatIntensity: (kgPerKg: number): string =>
      t('common.format.intensity', {
        value: formatNumber(kgPerKg, locale, { maximumFractionDigits: kgPerKg < 10 ? 2 : 1 }),
      }),
    formatDrivingDistance: (co2Kg: number): string => {
      const distance = getDrivingDistance(co2Kg, system);
      const value = formatNumber(distance, locale, { maximumFractionDigits: 2 });
      return system === 'imperial'
        ? t('common.format.miles', { value, count: distance })
        : t('common.format.kilometers', { value });
    },
  };
}

function createAmountFormatters({ t, locale, system }: FormatContext) {
  const volumeStandard = /-(GB|IE|AU|NZ)$/.test(locale) ? 'british' : 'us';

  function formatUnit(unit: string, quantity = 1): string {
    // "½ cup" is singular, although the plural rules of English say otherwise for 0.5.
    return t(`common.units.${unit}`, { count: Math.max(1, quantity), defaultValue: unit });
  }

  function formatQuantityAndUnit(amount: Amount): string {
    const value =
      formatFraction(amount) ?? formatNumber(amount.quantity, locale, { maximumFractionDigits: 3 });
    return amount.unit
      ? t('common.format.amount', { value, unit: formatUnit(amount.unit, amount.quantity) })
      : value;
  }

  return {
    formatUnit,
    /** Keeps the unit as it was written. Returns an empty string without a quantity. */
    formatAmount: (quantity: number | null, unit: string | null): string =>
      quantity === null ? '' : formatQuantityAndUnit({ quantity, unit }),
    formatConvertedAmount: (quantity: number | null, unit: string | null): string =>
      quantity === null
        ? ''
        : formatQuantityAndUnit(convertAmount({ quantity, unit }, system, volumeStandard)),
    formatMass: (kg: number): string => formatQuantityAndUnit(convertMass(kg * 1000, system)),
  };
}

function createDateFormatters({ t, locale }: FormatContext) {
  return {
    formatDate: (isoDate: string): string => formatDate(parseDate(isoDate), locale, new Date()),
    formatShortDate: (isoDate: string): string => formatShortDate(parseDate(isoDate), locale),
    formatRelativeDay: (isoDate: string): string => {
      const date = parseDate(isoDate);
      const now = new Date();
      const dayCount = countDaysBefore(date, now);
      if (dayCount === 0) return t('common.format.today');
      return dayCount === 1 ? t('common.format.yesterday') : formatDate(date, locale, now);
    },
  };
}

export type Formatters = ReturnType<typeof createFigureFormatters> &
  ReturnType<typeof createAmountFormatters> &
  ReturnType<typeof createDateFormatters>;

/** Returns formatters for the user's language, region and unit system. */
export function useFormat(): Formatters {
  const { t } = useTranslation();
  const locale = useLocale();
  const system = useOptionalUser()?.units ?? 'metric';
  return useMemo(() => {
    const context = { t, locale, system };
    return {
      ...createFigureFormatters(context),
      ...createAmountFormatters(context),
      ...createDateFormatters(context),
    };
  }, [t, locale, system]);
}
