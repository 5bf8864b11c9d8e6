const LINK_PATTERN = /\/join\/([a-z\d]{8})\b/i;
/** Codes leave out 0, 1, I, L and O, which rules out most capitalised words. */
const CODE_IN_SENTENCE_PATTERN = /\b[2-9A-HJKMNP-Z]{4}[ -]?[2-9A-HJKMNP-Z]{4}\b/;

export function createInviteLink(code: string): string {
  return `punnet://join/${code}`;
}

/** Returns the invite code in a typed code, a link or a whole invite message, if there is one. */
export function findInviteCode(text: string): string | undefined {
  const candidate =
    LINK_PATTERN.exec(text)?.[1] ?? CODE_IN_SENTENCE_PATTERN.exec(text)?.[0] ?? text;
  const code = candidate.replace(/[\s-]/g, '').toUpperCase();
  return /^[A-Z\d]{8}$/.test(code) ? code : undefined;
}
