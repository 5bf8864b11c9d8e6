import { buildProduct } from '@dev/fakes/products';

import { listSwappableItems } from './swappableItems';

it('lists the heavier unpurchased items by total footprint', () => {
  const items = [
    { name: 'cheese', purchased: false, co2Kg: 6, totalCo2Kg: 1 },
    { name: 'beef', purchased: false, co2Kg: 30, totalCo2Kg: 15 },
    { name: 'lamb', purchased: true, co2Kg: 40, totalCo2Kg: 20 },
    { name: 'carrots', purchased: false, co2Kg: 0.4, totalCo2Kg: 0.4 },
    { name: 'candles', purchased: false, co2Kg: null, totalCo2Kg: null },
  ];

  const swappableItems = listSwappableItems(items, buildProduct({ co2Kg: 1 }));

  expect(swappableItems.map(({ name }) => name)).toEqual(['beef', 'cheese']);
});
