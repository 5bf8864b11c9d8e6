import type { ProductServices } from '@/services/products/types';

export function createDevProductServices(): ProductServices {
  return {};
}
