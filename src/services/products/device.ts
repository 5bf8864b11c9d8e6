import type { ProductServices } from './types';

export function createProductServices(): ProductServices {
  return {};
}
