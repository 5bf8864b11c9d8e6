import { useIsFocused, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ScanScreen } from '@/components/products/scanner/ScanScreen';

export default function ScanRoute(): ReactNode {
  const { listId, unknownBarcode } = useLocalSearchParams<{
    listId?: string;
    unknownBarcode?: string;
  }>();
  return <ScanScreen listId={listId} unknownBarcode={unknownBarcode} isFocused={useIsFocused()} />;
}
