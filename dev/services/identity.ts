import type { IdentityServices } from '@/services/identity/types';

export function createDevIdentityServices(): IdentityServices {
  return {};
}
