import { findSuggestions, indexSuggestions } from './suggestions';

const index = indexSuggestions([
  { name: 'Oat milk', isEarlierItem: true },
  { name: 'Almond milk', isEarlierItem: false },
  { name: 'Buttermilk', isEarlierItem: false },
  { name: 'Milk chocolate', isEarlierItem: false },
  { name: 'Milk', isEarlierItem: false },
  { name: 'Crème fraîche', isEarlierItem: false },
  { name: 'Œufs', isEarlierItem: false },
]);

const findNames = (text, limit = 6) => findSuggestions(index, text, limit).map(({ name }) => name);

describe('findSuggestions', () => {
  it('ranks earlier items, then names that start with the text, then later words', () => {
    expect(findNames('mil')).toEqual(['Oat milk', 'Milk', 'Milk chocolate', 'Almond milk']);
  });

  it.each([
    ['CREME fr', 'Crème fraîche'],
    ['oeu', 'Œufs'],
  ])('ignores case and accents in %j', (text, expected) => {
    expect(findNames(text)).toEqual([expected]);
  });

  it('offers only earlier items for empty text', () => {
    expect(findNames('')).toEqual(['Oat milk']);
  });

  it('returns at most the limit', () => {
    expect(findNames('mil', 2)).toEqual(['Oat milk', 'Milk']);
  });
});
