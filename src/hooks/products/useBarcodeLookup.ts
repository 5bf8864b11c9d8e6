import { useRef, useState } from 'react';

import { useServices } from '@/services/context';
import type { BarcodeReading } from '@/services/products/types';

import type { PendingScan } from './usePendingScans';
import { useScanRecorder, type ScanOutcome } from './useScanRecorder';

export type LookupState = { status: 'idle' } | { status: 'lookingUp' } | ScanOutcome;

export interface BarcodeLookup {
  state: LookupState;
  /** Ignores a barcode that this scanner has already read, and any barcode during a lookup. */
  handleCameraReading(reading: BarcodeReading): void;
  lookUpTypedBarcode(barcode: string): void;
  retry(scan: PendingScan): void;
  reset(): void;
}

/** Runs the scanner's lookups. With `listId`, each product that is found joins that list. */
export function useBarcodeLookup(listId?: string, unknownBarcode?: string): BarcodeLookup {
  const { haptics, ids, crashReporter } = useServices();
  const { recordScan, retryScan } = useScanRecorder();
  const [state, setState] = useState<LookupState>(
    unknownBarcode ? { status: 'notFound', barcode: unknownBarcode } : { status: 'idle' },
  );
  // The camera reports faster than state updates render, so the guards are refs.
  const isLookingUpRef = useRef(false);
  const seenBarcodesRef = useRef(new Set<string>());

  async function trackLookup(lookup: Promise<ScanOutcome>): Promise<void> {
    isLookingUpRef.current = true;
    setState({ status: 'lookingUp' });
    const nextState = await lookup.catch((error): LookupState => {
      crashReporter.reportError(error);
      return { status: 'idle' };
    });
    if (nextState.status === 'found') haptics.playSuccess();
    setState(nextState);
    isLookingUpRef.current = false;
  }

  function lookUpBarcode(reading: BarcodeReading): void {
    seenBarcodesRef.current.add(reading.barcode);
    const input = { id: ids.createUuid(), source: 'barcode' as const, ...reading };
    void trackLookup(recordScan({ input, listId }));
  }

  return {
    state,
    handleCameraReading: (reading) => {
      if (isLookingUpRef.current || seenBarcodesRef.current.has(reading.barcode)) return;
      haptics.playImpact();
      lookUpBarcode(reading);
    },
    lookUpTypedBarcode: (barcode) => lookUpBarcode({ barcode }),
    retry: (scan) => void trackLookup(retryScan(scan)),
    reset: () => {
      if (state.status === 'notFound') seenBarcodesRef.current.delete(state.barcode);
      setState({ status: 'idle' });
    },
  };
}
