import type { GuideServices } from './types';

export function createGuideServices(): GuideServices {
  return {};
}
