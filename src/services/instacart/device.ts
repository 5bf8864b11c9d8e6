import type { InstacartServices } from './types';

export function createInstacartServices(): InstacartServices {
  return {};
}
