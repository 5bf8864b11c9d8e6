/** Removes the differences in case, accents and separators that a search ignores. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/œ/g, 'oe')
    .replace(/[\s'’-]+/g, ' ')
    .trim();
}

/** Reports whether a word of `text` starts with `query`. An empty query matches every text. */
export function matchesSearch(text: string, query: string): boolean {
  return ` ${normalizeSearchText(text)}`.includes(` ${normalizeSearchText(query)}`);
}
