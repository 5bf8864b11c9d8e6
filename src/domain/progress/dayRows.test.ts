import { buildDayRows } from './dayRows';

it('starts a new card with a header at each local midnight', () => {
  const entries = [
    { id: 'a', time: '2026-04-14T09:00:00' },
    { id: 'b', time: '2026-04-14T00:00:00' },
    { id: 'c', time: '2026-04-13T23:59:59' },
  ];

  expect(buildDayRows(entries, (entry) => entry.time)).toMatchObject([
    { kind: 'day' },
    { key: 'a', isFirst: true, isLast: false },
    { key: 'b', isFirst: false, isLast: true },
    { kind: 'day' },
    { key: 'c', isFirst: true, isLast: true },
  ]);
});
