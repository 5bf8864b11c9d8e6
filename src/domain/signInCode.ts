export const SIGN_IN_CODE_LENGTH = 6;

/** Returns the code in `text`, such as a pasted e-mail, or undefined if it holds none. */
export function findSignInCode(text: string): string | undefined {
  return /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/.exec(text)?.[0].replace(/\D/g, '');
}

/** Returns the digits to keep when the code field changes from `previousCode` to `text`. */
export function getEditedSignInCode(previousCode: string, text: string): string {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  // A pasted or autofilled code replaces whatever was typed before it.
  return findSignInCode(insertedText) ?? text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
