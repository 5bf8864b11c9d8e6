import type { InstacartServices } from '@/services/instacart/types';

export function createDevInstacartServices(): InstacartServices {
  return {};
}
