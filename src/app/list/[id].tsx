import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ListDetailScreen } from '@/components/lists/detail/ListDetailScreen';

export default function ListRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ListDetailScreen key={id} listId={id} />;
}
