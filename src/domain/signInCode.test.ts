import { findSignInCode, getEditedSignInCode } from './signInCode';

describe('findSignInCode', () => {
  it.each(['012345', '012 345', 'Your code is 012345. It works for 10 minutes.'])(
    'finds the code in %j',
    (text) => {
      expect(findSignInCode(text)).toBe('012345');
    },
  );

  it('finds no code inside a longer number', () => {
    expect(findSignInCode('0123456789')).toBeUndefined();
  });
});

describe('getEditedSignInCode', () => {
  it.each([
    ['appends a digit', '12', '123', '123'],
    ['removes a digit', '123456', '12345', '12345'],
    ['ignores a letter', '12', '12a', '12'],
    ['ignores a seventh digit', '123456', '1234567', '123456'],
    ['replaces typed digits with a pasted code', '12', '12654321', '654321'],
    ['replaces a wrong code with a pasted one', '111111', '111111654 321', '654321'],
  ])('%s', (_, previousCode, text, expected) => {
    expect(getEditedSignInCode(previousCode, text)).toBe(expected);
  });
});
