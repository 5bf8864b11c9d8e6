import type { Guide, GuideRequest } from '@/api/generated';

export interface GuideServices {
  generateGuide(request: GuideRequest): Promise<Guide>;
  regenerateGuide(guideId: string): Promise<Guide>;
}
