import type { GuideServices } from '@/services/guides/types';

export function createDevGuideServices(): GuideServices {
  return {};
}
