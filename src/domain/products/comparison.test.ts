import { buildProduct } from '@dev/fakes/products';

import { compareProducts } from './comparison';

const butter = buildProduct({ co2Kg: 8, co2KgPerUnit: 2 });

describe('compareProducts', () => {
  it('prefers the lower figure per kg over the lighter package', () => {
    const margarine = buildProduct({ foodId: 'margarine', co2Kg: 2, co2KgPerUnit: 4 });

    expect(compareProducts(butter, margarine)).toEqual({
      kind: 'different',
      lighter: margarine,
      savedShare: 0.75,
    });
  });

  it.each([
    ['sameFood', { foodId: 'butter' }],
    ['similar', { foodId: 'ghee', co2Kg: 8.2 }],
    ['notEstimated', { foodId: null, co2Kg: null }],
  ])('names no lighter product when the result is %s', (kind, overrides) => {
    expect(compareProducts(butter, buildProduct(overrides))).toEqual({ kind });
  });
});
