import type { IdentityServices } from '@/services/identity/types';

export function createFakeIdentityServices(): IdentityServices {
  return { clients: [] };
}
