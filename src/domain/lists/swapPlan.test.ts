import { buildSwapPlan, getItemOptions, previewSwapPlan } from './swapPlan';

const beef = { id: 'item-1', foodId: 'ground-beef', massKg: 0.5, purchased: false };
const butter = { id: 'item-2', foodId: 'butter', massKg: 0.25, purchased: false };
const chicken = {
  itemId: 'item-1',
  fromFoodId: 'ground-beef',
  massKg: 0.5,
  savedCo2Kg: 14,
  isClosest: true,
};
const lentils = {
  itemId: 'item-1',
  fromFoodId: 'ground-beef',
  massKg: 0.25,
  savedCo2Kg: 16,
  isBiggest: true,
};
const margarine = {
  itemId: 'item-2',
  fromFoodId: 'butter',
  massKg: 0.25,
  savedCo2Kg: 1,
  isClosest: true,
};

describe('getItemOptions', () => {
  it('puts the biggest saving first', () => {
    expect(getItemOptions(beef, [chicken, margarine, lentils])).toEqual([lentils, chicken]);
  });

  it('drops cached options once the item is another food', () => {
    expect(getItemOptions({ ...beef, foodId: 'tofu' }, [chicken])).toEqual([]);
  });

  it('offers nothing for a purchased item', () => {
    expect(getItemOptions({ ...beef, purchased: true }, [chicken])).toEqual([]);
  });
});

describe('buildSwapPlan', () => {
  it('ranks the closest matches by saving', () => {
    const plan = buildSwapPlan([butter, beef], [margarine, lentils, chicken]);

    expect(plan.map(({ option }) => option)).toEqual([chicken, margarine]);
  });
});

describe('previewSwapPlan', () => {
  it('grades the new total over the new mass', () => {
    const preview = previewSwapPlan({ totalCo2Kg: 20, massKg: 1 }, [
      { item: beef, option: lentils },
    ]);

    expect(preview).toEqual({
      beforeCo2Kg: 20,
      beforeGrade: 'F',
      afterCo2Kg: 4,
      afterGrade: 'D',
      savedCo2Kg: 16,
      savedShare: 0.8,
    });
  });
});
