import type { ProductServices } from '@/services/products/types';

export function createFakeProductServices(): ProductServices {
  return {};
}
