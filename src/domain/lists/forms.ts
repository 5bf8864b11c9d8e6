import { z } from 'zod';

import { MAX_ITEM_NAME_LENGTH, MAX_LIST_NAME_LENGTH } from './limits';

/** The messages of these schemas. Each is a key of the `lists.validation` strings. */
export const zValidationKey = z.enum([
  'listNameRequired',
  'listNameTooLong',
  'itemNameRequired',
  'itemNameTooLong',
  'quantityInvalid',
  'listFull',
]);

type ValidationKey = z.infer<typeof zValidationKey>;

// The server counts code points, where `String.length` counts an emoji twice.
function createNameSchema(
  maxLength: number,
  requiredKey: ValidationKey,
  tooLongKey: ValidationKey,
) {
  return z
    .string()
    .trim()
    .min(1, requiredKey)
    .refine((name) => [...name].length <= maxLength, tooLongKey);
}

export const listNameFormSchema = z.object({
  name: createNameSchema(MAX_LIST_NAME_LENGTH, 'listNameRequired', 'listNameTooLong'),
});

/** Reads "2", "0,25", "1/2" or "1 1/2". Returns null for blank text and NaN for anything else. */
export function parseQuantity(text: string, language: string): number | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;

  const fraction = /^(?:(\d+)\s+)?(\d+)\/(\d+)$/.exec(trimmedText);
  if (fraction) return Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3]);

  const groupedThousands =
    language === 'en'
      ? /^[1-9]\d{0,2}([,\s]\d{3})+(\.\d+)?$/
      : /^[1-9]\d{0,2}(\s\d{3})+([.,]\d+)?$/;
  const separators = language === 'en' ? /[,\s]/g : /\s/g;
  const digits = groupedThousands.test(trimmedText)
    ? trimmedText.replace(separators, '')
    : trimmedText;
  return /^\d*[.,]?\d*$/.test(digits) ? Number(digits.replace(',', '.')) : NaN;
}

export function createItemFormSchema(language: string) {
  return z.object({
    name: createNameSchema(MAX_ITEM_NAME_LENGTH, 'itemNameRequired', 'itemNameTooLong'),
    quantity: z
      .string()
      .transform((text) => parseQuantity(text, language))
      .refine(
        (quantity) => quantity === null || (Number.isFinite(quantity) && quantity > 0),
        'quantityInvalid' satisfies ValidationKey,
      ),
    unit: z.string().nullable(),
  });
}
