import { parseFilter } from './filter';

it('replaces only the unknown parameter with its default', () => {
  expect(parseFilter({ scope: 'household', days: '7' })).toEqual({
    scope: 'household',
    days: '30',
  });
});
