import { useSnackbar } from '@/components/ui';
import { useServices } from '@/services/context';

import { useErrorMessage } from './useErrorMessage';

/** Returns a function that opens a URL in the in-app browser, and says so if it cannot. */
export function useOpenUrl(): (url: string) => void {
  const { browser } = useServices();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return (url) => {
    browser.openUrl(url).catch((error) => showSnackbar({ message: getErrorMessage(error) }));
  };
}
