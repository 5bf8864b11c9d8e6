import { convertAmount, convertMass, formatFraction } from './formatAmount';

describe('convertMass', () => {
  it.each([
    [250, 'metric', 250, 'gram'],
    [999.7, 'metric', 1, 'kilogram'],
    [250, 'imperial', 8.8, 'ounce'],
    [500, 'imperial', 1.1, 'pound'],
    [5, 'imperial', 5, 'gram'],
  ])('expresses %d g in %s as %d %s', (grams, system, quantity, unit) => {
    expect(convertMass(grams, system)).toEqual({ quantity, unit });
  });
});

describe('convertAmount', () => {
  it.each([
    ['us', 473],
    ['british', 568],
  ])('converts a %s pint to %d ml', (standard, quantity) => {
    expect(convertAmount({ quantity: 1, unit: 'pint' }, 'metric', standard)).toEqual({
      quantity,
      unit: 'milliliter',
    });
  });

  it('converts a liter to fluid ounces', () => {
    expect(convertAmount({ quantity: 1, unit: 'liter' }, 'imperial', 'us')).toEqual({
      quantity: 34,
      unit: 'fluid ounce',
    });
  });

  it.each(['kilogram', 'tablespoon', 'can', null])(
    'leaves %s unchanged under metric units',
    (unit) => {
      expect(convertAmount({ quantity: 0.5, unit }, 'metric', 'us')).toEqual({
        quantity: 0.5,
        unit,
      });
    },
  );
});

describe('formatFraction', () => {
  it.each([
    [1.5, 'tablespoon', '1½'],
    [0.667, 'cup', '⅔'],
    [0.5, 'kilogram', null],
    [2, 'cup', null],
  ])('formats %d %s as %s', (quantity, unit, expected) => {
    expect(formatFraction({ quantity, unit })).toBe(expected);
  });
});
