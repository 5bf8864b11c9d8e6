import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PurchaseHistoryScreen } from '@/components/progress/history/PurchaseHistoryScreen';
import { parseFilter } from '@/domain/progress/filter';

export default function PurchaseHistoryRoute(): ReactNode {
  return <PurchaseHistoryScreen initialFilter={parseFilter(useLocalSearchParams())} />;
}
