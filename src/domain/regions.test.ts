import { filterRegions, listRegions } from './regions';

function findCodes(language, query) {
  return filterRegions(listRegions(language, 'US'), query).map(({ code }) => code);
}

it('lists the current region first, then the localized ones', () => {
  const codes = listRegions('en', 'NZ').map(({ code }) => code);

  expect(codes.slice(0, 6)).toEqual(['NZ', 'CA', 'FR', 'GB', 'US', 'AF']);
});

it('finds a region without its accents or hyphens', () => {
  expect(findCodes('fr', 'etats unis')[0]).toBe('US');
});

it('finds a region by a common abbreviation', () => {
  expect(findCodes('en', 'uk')[0]).toBe('GB');
});
