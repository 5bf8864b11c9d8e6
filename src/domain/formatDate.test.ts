import { countDaysBefore, formatDate, parseDate } from './formatDate';

describe('dates', () => {
  it('reads a date without a time as that local day', () => {
    expect(parseDate('2026-03-01')).toEqual(new Date(2026, 2, 1));
  });

  it('counts calendar days rather than 24-hour periods', () => {
    expect(countDaysBefore(new Date(2026, 2, 1, 23, 50), new Date(2026, 2, 2, 0, 10))).toBe(1);
  });

  it('omits the current year', () => {
    expect(formatDate(new Date(2026, 3, 12), 'en-GB', new Date(2026, 5, 1))).toBe('12 April');
  });

  it('names another year', () => {
    expect(formatDate(new Date(2025, 3, 12), 'fr-FR', new Date(2026, 5, 1))).toBe('12 avril 2025');
  });
});
