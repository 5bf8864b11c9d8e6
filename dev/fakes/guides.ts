import type { GuideServices } from '@/services/guides/types';

export function createFakeGuideServices(): GuideServices {
  return {};
}
