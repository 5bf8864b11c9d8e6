import { createGuide, regenerateGuide } from '@/api/generated';
import { callApi } from '@/api/request';

import type { GuideServices } from './types';

export function createGuideServices(): GuideServices {
  return {
    generateGuide: (body) => callApi(createGuide({ body })),
    regenerateGuide: (guideId) => callApi(regenerateGuide({ path: { guideId } })),
  };
}
