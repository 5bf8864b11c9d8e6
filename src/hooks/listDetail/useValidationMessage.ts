import { useTranslation } from 'react-i18next';

import { zValidationKey } from '@/domain/lists/forms';
import { MAX_ITEM_COUNT, MAX_ITEM_NAME_LENGTH, MAX_LIST_NAME_LENGTH } from '@/domain/lists/limits';

/** Returns a function that translates the message key of a list or item validation error. */
export function useValidationMessage(): (key: string | null | undefined) => string | undefined {
  const { t } = useTranslation();
  return (key) =>
    key
      ? t(`lists.validation.${zValidationKey.parse(key)}`, {
          maxItemCount: MAX_ITEM_COUNT,
          maxItemNameLength: MAX_ITEM_NAME_LENGTH,
          maxListNameLength: MAX_LIST_NAME_LENGTH,
        })
      : undefined;
}
