import type { UnitSystem } from '@/api/generated';

/** A petrol car's emissions. */
const CO2_KG_PER_KILOMETER = 0.193;
const KILOMETERS_PER_MILE = 1.609344;
const SMALLEST_CO2_KG = 0.01;

// Constructing an Intl.NumberFormat is slow on Hermes, and a list formats figures in every row.
const numberFormats = new Map<string, Intl.NumberFormat>();

export function formatNumber(
  value: number,
  locale: string,
  options: Intl.NumberFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** Formats kilograms of CO₂e so that a small footprint never reads as zero. */
export function formatCo2Value(kg: number, locale: string): string {
  const magnitude = Math.abs(kg);
  if (kg > 0 && kg < SMALLEST_CO2_KG / 2) return `<${formatCo2Value(SMALLEST_CO2_KG, locale)}`;
  let digitCount = 1;
  if (magnitude >= 99.95) digitCount = 0;
  if (magnitude > 0 && magnitude < 0.095) digitCount = 2;
  return formatNumber(kg, locale, {
    minimumFractionDigits: digitCount,
    maximumFractionDigits: digitCount,
  });
}

/** Returns the distance that emits `co2Kg`, in kilometers or miles, to two significant digits. */
export function getDrivingDistance(co2Kg: number, system: UnitSystem): number {
  const kilometers = co2Kg / CO2_KG_PER_KILOMETER;
  const distance = system === 'imperial' ? kilometers / KILOMETERS_PER_MILE : kilometers;
  return Number(distance.toPrecision(2));
}
