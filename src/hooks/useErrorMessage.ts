import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';

/** Returns a function that gives the message to show the user for any error. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    if (!isApiError(error)) {
      return t('errors.unexpected');
    }
    switch (error.kind) {
      case 'offline':
      case 'timeout':
      case 'malformed':
      case 'server':
      case 'notFound':
        return error.serverMessage ?? t(`errors.${error.kind}`);
      default:
        return error.serverMessage ?? t('errors.unexpected');
    }
  };
}
