import { useEffect, useEffectEvent } from 'react';

import { useIsForeground } from '@/hooks/useIsForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/services/context';

import { useScanRecorder } from './useScanRecorder';

const RETRY_INTERVAL_MS = 30_000;

/** Sends the scans that were made without a connection, whichever screen is open. */
export function useProductBackgroundTasks(): void {
  const { crashReporter } = useServices();
  const { flushScans } = useScanRecorder();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const startFlush = useEffectEvent(() => void flushScans().catch(crashReporter.reportError));

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    startFlush();
    const intervalId = setInterval(() => startFlush(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOnline, isForeground]);
}
