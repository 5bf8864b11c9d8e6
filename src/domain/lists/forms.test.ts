import { createItemFormSchema, listNameFormSchema, parseQuantity } from './forms';

describe('parseQuantity', () => {
  it.each([
    ['0,25', 'en', 0.25],
    ['0,250', 'en', 0.25],
    ['1,000', 'en', 1000],
    ['1,500', 'fr', 1.5],
    ['1 500', 'fr', 1500],
    ['.5', 'en', 0.5],
    ['1 1/2', 'en', 1.5],
    [' ', 'en', null],
  ])('reads "%s" in %s as %s', (text, language, expected) => {
    expect(parseQuantity(text, language)).toBe(expected);
  });
});

describe('createItemFormSchema', () => {
  it.each(['0', '-1', '1/0', 'two', '1e3', '.', '1.2.3'])(
    'rejects the quantity "%s"',
    (quantity) => {
      const result = createItemFormSchema('en').safeParse({ name: 'Rice', quantity, unit: null });

      expect(result.error.issues).toMatchObject([
        { path: ['quantity'], message: 'quantityInvalid' },
      ]);
    },
  );
});

describe('listNameFormSchema', () => {
  it.each([
    ['  ', 'listNameRequired'],
    ['a'.repeat(61), 'listNameTooLong'],
  ])('rejects "%s" with %s', (name, message) => {
    expect(listNameFormSchema.safeParse({ name }).error.issues).toMatchObject([{ message }]);
  });
});
