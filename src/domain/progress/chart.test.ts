import { getBarHeights } from './chart';

it('scales the bars to the largest footprint plus avoided CO₂', () => {
  const heights = getBarHeights([
    { footprintKg: 30, avoidedKg: 10 },
    { footprintKg: 10, avoidedKg: 0 },
  ]);

  expect(heights).toEqual([
    { footprintHeight: 75, totalHeight: 100 },
    { footprintHeight: 25, totalHeight: 25 },
  ]);
});

it('keeps a small footprint visible under a large saving', () => {
  const [heights] = getBarHeights([{ footprintKg: 0.1, avoidedKg: 17.7 }]);

  expect(heights.footprintHeight).toBe(4);
});

it('gives zero heights when every bucket is empty', () => {
  expect(getBarHeights([{ footprintKg: 0, avoidedKg: 0 }])).toEqual([
    { footprintHeight: 0, totalHeight: 0 },
  ]);
});
