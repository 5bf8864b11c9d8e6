import { getPreparation, scaleQuantity, toSharedSource } from './recipe';

it.each([
  [600, 'gram', 900],
  [1, 'teaspoon', 1.5],
  [1, 'can', 2],
  [3, null, 5],
  [null, null, null],
])('scales %s %s by 1.5 to %s', (quantity, unit, expected) => {
  expect(scaleQuantity({ quantity, unit }, 1.5)).toBe(expected);
});

it.each([
  ['1 onion, finely chopped', 'Onion', 'finely chopped'],
  ['Salt to taste', 'Salt', 'to taste'],
  ['2 onions', 'Onions', ''],
])('finds the preparation in "%s"', (text, name, expected) => {
  expect(getPreparation({ text, name })).toBe(expected);
});

it('treats a shared sentence with an address as a link', () => {
  const text = 'Try this!\nhttps://recipes.example/dal';

  expect(toSharedSource(text)).toEqual({ url: text });
});

it('treats a shared recipe that cites its source as text', () => {
  const text = 'Dal\n200 g lentils\n1 onion\nSimmer.\nhttps://recipes.example/dal';

  expect(toSharedSource(text)).toEqual({ text });
});
