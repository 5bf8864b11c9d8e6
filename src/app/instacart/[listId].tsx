import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InstacartScreen } from '@/components/instacart/InstacartScreen';

export default function InstacartRoute(): ReactNode {
  const { listId } = useLocalSearchParams<{ listId: string }>();
  return <InstacartScreen listId={listId} />;
}
