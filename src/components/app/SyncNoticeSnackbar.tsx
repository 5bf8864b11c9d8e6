import { useEffect } from 'react';

import { useSnackbar } from '@/components/ui';
import { useSyncNotice } from '@/hooks/lists/useSyncNotice';

/** Notices that arrive within this time of each other share one message. */
const GROUPING_DELAY_MS = 400;

export function SyncNoticeSnackbar(): null {
  const { message, clear } = useSyncNotice();
  const { showSnackbar } = useSnackbar();

  useEffect(() => {
    if (message) {
      const timer = setTimeout(() => {
        showSnackbar({ message });
        clear();
      }, GROUPING_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [message, clear, showSnackbar]);

  return null;
}
