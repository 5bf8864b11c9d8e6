import { en } from './en';
import { fr } from './fr';

function flattenStrings(strings, prefix = '') {
  return Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

function getPlaceholders(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map((match) => match[1]);
  return [...new Set(names)].filter((name) => name !== 'count').sort();
}

const english = Object.fromEntries(flattenStrings(en));
const french = Object.fromEntries(flattenStrings(fr));

describe('translations', () => {
  it('has the same keys in English and French', () => {
    expect(Object.keys(french).sort()).toEqual(Object.keys(english).sort());
  });

  it('has the same placeholders in English and French', () => {
    const mismatchedKeys = Object.keys(english).filter(
      (key) => String(getPlaceholders(english[key])) !== String(getPlaceholders(french[key] ?? '')),
    );

    expect(mismatchedKeys).toEqual([]);
  });

  it('has no breaking space before French double punctuation', () => {
    const invalidKeys = Object.keys(french).filter((key) => / [:;?!»]|« /.test(french[key]));

    expect(invalidKeys).toEqual([]);
  });
});
