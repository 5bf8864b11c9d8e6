import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SwapHistoryScreen } from '@/components/progress/history/SwapHistoryScreen';
import { parseFilter } from '@/domain/progress/filter';

export default function SwapHistoryRoute(): ReactNode {
  return <SwapHistoryScreen initialFilter={parseFilter(useLocalSearchParams())} />;
}
