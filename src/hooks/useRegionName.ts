import { useTranslation } from 'react-i18next';

import { getRegionName } from '@/domain/regions';

export function useRegionName(code: string): string {
  return getRegionName(code, useTranslation().i18n.language);
}
