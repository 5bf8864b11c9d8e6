import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';

import { Banner } from './Banner';

interface OfflineBannerProps {
  message?: string;
  /** Shows the banner although the device reports a connection. */
  isServerUnreachable?: boolean;
}

export function OfflineBanner({
  message,
  isServerUnreachable = false,
}: OfflineBannerProps): ReactNode {
  const { t } = useTranslation();
  if (useIsOnline() && !isServerUnreachable) return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      title={t('common.offline.title')}
      message={message ?? t('common.offline.message')}
    />
  );
}
