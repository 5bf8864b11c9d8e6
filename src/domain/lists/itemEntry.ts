import { MAX_ITEM_COUNT, MAX_ITEM_NAME_LENGTH } from './limits';

export interface ItemEntry {
  acceptedLines: string[];
  /** These stay in the field, so that nothing typed is lost. */
  rejectedLines: string[];
  error: 'itemNameRequired' | 'itemNameTooLong' | 'listFull' | null;
}

/** Splits typed or pasted `text` into the items that fit on a list of `itemCount` items. */
export function parseItemEntry(text: string, itemCount: number): ItemEntry {
  const allLines = text
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line !== '');
  // In a pasted list, "Dairy:" is a heading and "-----" is a rule.
  const lines =
    allLines.length > 1 ? allLines.filter((line) => !/:$|^[-–—_=*•#.\s]+$/.test(line)) : allLines;
  const entry: ItemEntry = {
    acceptedLines: [],
    rejectedLines: [],
    error: lines.length === 0 ? 'itemNameRequired' : null,
  };
  for (const line of lines) {
    const isFull = itemCount + entry.acceptedLines.length >= MAX_ITEM_COUNT;
    if (isFull || [...line].length > MAX_ITEM_NAME_LENGTH) {
      entry.rejectedLines.push(line);
      entry.error = isFull ? 'listFull' : 'itemNameTooLong';
    } else {
      entry.acceptedLines.push(line);
    }
  }
  return entry;
}

const LEADING_AMOUNT =
  /^\s*[\d½¼¾][\d\s.,/½¼¾]*(?:(?:x|k?g|[mc]?l|lbs?|oz|cans?|tins?|jars?|bags?|packs?|bottles?|boîtes?|pots?|paquets?|bouteilles?)\s+(?:of\s+|de\s+|d['’])?)?/i;

/** Separates "500 g chi" into the amount to keep and the start of a name to suggest for. */
export function splitLeadingAmount(text: string): { amount: string; name: string } {
  const amount = LEADING_AMOUNT.exec(text)?.[0] ?? '';
  return {
    amount: amount.replace(/\s+(de\s+|d['’]|of\s+)$/i, '').trim(),
    name: text.slice(amount.length),
  };
}
