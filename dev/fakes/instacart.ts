import type { InstacartServices } from '@/services/instacart/types';

export function createFakeInstacartServices(): InstacartServices {
  return {};
}
