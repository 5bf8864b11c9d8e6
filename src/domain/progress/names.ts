/** Lowercases a food's name for the middle of a sentence. One with inner capitals, such as a product's, is kept. */
export function toInlineName(name: string): string {
  const remainder = name.slice(1);
  return remainder === remainder.toLowerCase() ? name.toLowerCase() : name;
}
