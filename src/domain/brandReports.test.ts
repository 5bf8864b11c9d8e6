import { buildBrandNote } from '@dev/fakes/guides';

import { groupBrandReports } from './brandReports';

it('groups the brands that one report names', () => {
  const reports = groupBrandReports([
    buildBrandNote('A', 'https://report.example/1'),
    buildBrandNote('B', 'https://report.example/1'),
    buildBrandNote('C', 'https://report.example/2'),
  ]);

  expect(reports.map(({ brands, sources }) => [brands, sources.length])).toEqual([
    [['A', 'B'], 1],
    [['C'], 1],
  ]);
});

it.each(['', 'javascript:void(0)', 'file:///report.pdf', 'https://'])(
  'drops a note whose only source is "%s"',
  (url) => {
    expect(groupBrandReports([buildBrandNote('A', url)])).toEqual([]);
  },
);

it('drops a note without sources', () => {
  expect(groupBrandReports([{ ...buildBrandNote('A'), sources: [] }])).toEqual([]);
});
