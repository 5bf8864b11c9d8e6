import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { CompareScreen } from '@/components/products/compare/CompareScreen';

export default function CompareRoute(): ReactNode {
  const { productId } = useLocalSearchParams<{ productId?: string }>();
  return <CompareScreen productId={productId} />;
}
