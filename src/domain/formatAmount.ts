import type { UnitSystem } from '@/api/generated';

export interface Amount {
  quantity: number;
  /** A unit name of the API, such as "gram". Null is a plain count. */
  unit: string | null;
}

const GRAMS_PER_OUNCE = 28.3495;
const GRAMS_PER_POUND = 453.592;
const GRAMS_PER_UNIT: Record<UnitSystem, Record<string, number>> = {
  metric: { gram: 1, kilogram: 1000 },
  imperial: { ounce: GRAMS_PER_OUNCE, pound: GRAMS_PER_POUND },
};
const METRIC_MILLILITERS_PER_UNIT: Record<string, number> = {
  milliliter: 1,
  centiliter: 10,
  deciliter: 100,
  liter: 1000,
};
const FLUID_OUNCES_PER_UNIT = {
  us: { 'fluid ounce': 1, pint: 16, quart: 32, gallon: 128 } as Record<string, number>,
  british: { 'fluid ounce': 1, pint: 20, quart: 40, gallon: 160 } as Record<string, number>,
};
const MILLILITERS_PER_FLUID_OUNCE = { us: 29.5735, british: 28.4131 };
/** Under this many grams or milliliters, an amount in ounces is too small to measure. */
const SMALLEST_IMPERIAL_AMOUNT = 14;

export type VolumeStandard = keyof typeof MILLILITERS_PER_FLUID_OUNCE;

function roundToSignificantDigits(value: number, digitCount: number): number {
  return Number(value.toPrecision(digitCount));
}

/** Expresses `grams` in the unit of `system` that reads best. */
export function convertMass(grams: number, system: UnitSystem): Amount {
  if (system === 'imperial' && grams >= SMALLEST_IMPERIAL_AMOUNT) {
    return grams < GRAMS_PER_POUND - 1
      ? { quantity: roundToSignificantDigits(grams / GRAMS_PER_OUNCE, 2), unit: 'ounce' }
      : { quantity: Math.round((grams / GRAMS_PER_POUND) * 10) / 10, unit: 'pound' };
  }
  const roundedGrams = roundToSignificantDigits(grams, grams < 100 ? 2 : 3);
  return roundedGrams < 1000
    ? { quantity: roundedGrams, unit: 'gram' }
    : { quantity: roundedGrams / 1000, unit: 'kilogram' };
}

/** Converts a mass or volume of the other system to `system`. Spoons, cups and counts stay. */
export function convertAmount(
  amount: Amount,
  system: UnitSystem,
  standard: VolumeStandard,
): Amount {
  const unit = amount.unit ?? '';
  const gramsPerUnit = GRAMS_PER_UNIT[system === 'metric' ? 'imperial' : 'metric'][unit];
  if (gramsPerUnit) return convertMass(amount.quantity * gramsPerUnit, system);

  if (system === 'imperial') {
    const milliliters = amount.quantity * (METRIC_MILLILITERS_PER_UNIT[unit] ?? 0);
    if (milliliters < SMALLEST_IMPERIAL_AMOUNT) return amount;
    const fluidOunces = milliliters / MILLILITERS_PER_FLUID_OUNCE[standard];
    return { quantity: roundToSignificantDigits(fluidOunces, 2), unit: 'fluid ounce' };
  }
  const fluidOuncesPerUnit = FLUID_OUNCES_PER_UNIT[standard][unit];
  if (!fluidOuncesPerUnit) return amount;
  const milliliters = roundToSignificantDigits(
    amount.quantity * fluidOuncesPerUnit * MILLILITERS_PER_FLUID_OUNCE[standard],
    3,
  );
  return milliliters < 1000
    ? { quantity: Math.round(milliliters), unit: 'milliliter' }
    : { quantity: milliliters / 1000, unit: 'liter' };
}

const DECIMAL_UNITS = [
  'milligram',
  'gram',
  'kilogram',
  'ounce',
  'pound',
  'fluid ounce',
  ...Object.keys(METRIC_MILLILITERS_PER_UNIT),
];
const FRACTIONS = [
  { value: 1 / 8, glyph: '⅛' },
  { value: 1 / 4, glyph: '¼' },
  { value: 1 / 3, glyph: '⅓' },
  { value: 1 / 2, glyph: '½' },
  { value: 2 / 3, glyph: '⅔' },
  { value: 3 / 4, glyph: '¾' },
];

/** Returns the quantity as a cook writes it ("1½"), or null where a decimal reads better. */
export function formatFraction({ quantity, unit }: Amount): string | null {
  if (DECIMAL_UNITS.includes(unit ?? '')) return null;
  const wholePart = Math.floor(quantity);
  const fraction = FRACTIONS.find(({ value }) => Math.abs(quantity - wholePart - value) < 0.01);
  return fraction ? `${wholePart || ''}${fraction.glyph}` : null;
}
