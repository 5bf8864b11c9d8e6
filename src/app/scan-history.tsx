import type { ReactNode } from 'react';

import { ScanHistoryScreen } from '@/components/products/history/ScanHistoryScreen';

export default function ScanHistoryRoute(): ReactNode {
  return <ScanHistoryScreen />;
}
