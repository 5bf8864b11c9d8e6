import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

export function OfflineBanner({ message }: { message?: string }): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
