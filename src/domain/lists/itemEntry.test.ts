import { parseItemEntry, splitLeadingAmount } from './itemEntry';

describe('parseItemEntry', () => {
  it('skips the blank lines, headings and rules of a pasted list', () => {
    const entry = parseItemEntry('Dairy:\r\n- 6 eggs\r\n\r\n----\r\n milk ', 0);

    expect(entry).toEqual({ acceptedLines: ['- 6 eggs', 'milk'], rejectedLines: [], error: null });
  });

  it('rejects blank text', () => {
    expect(parseItemEntry(' \n', 0).error).toBe('itemNameRequired');
  });

  it('keeps an over-long line and accepts the others', () => {
    const longLine = 'a'.repeat(81);

    const entry = parseItemEntry(`eggs\n${longLine}`, 0);

    expect(entry).toEqual({
      acceptedLines: ['eggs'],
      rejectedLines: [longLine],
      error: 'itemNameTooLong',
    });
  });

  it('counts an emoji as one character', () => {
    expect(parseItemEntry('🥕'.repeat(80), 0).error).toBeNull();
  });

  it('keeps the lines past the 300th item', () => {
    const entry = parseItemEntry('eggs\nmilk', 299);

    expect(entry).toEqual({ acceptedLines: ['eggs'], rejectedLines: ['milk'], error: 'listFull' });
  });
});

describe('splitLeadingAmount', () => {
  it.each([
    ['chi', '', 'chi'],
    ['3 le', '3', 'le'],
    ['500g chi', '500g', 'chi'],
    ['1,5 kg de far', '1,5 kg', 'far'],
    ['2 gra', '2', 'gra'],
  ])('splits "%s" into "%s" and "%s"', (text, amount, name) => {
    expect(splitLeadingAmount(text)).toEqual({ amount, name });
  });
});
