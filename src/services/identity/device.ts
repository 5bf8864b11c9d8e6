import type { IdentityServices } from './types';

export function createIdentityServices(): IdentityServices {
  return {};
}
