import type { ReactNode } from 'react';

import { ProductsScreen } from '@/components/products/ProductsScreen';

export default function ProductsRoute(): ReactNode {
  return <ProductsScreen />;
}
