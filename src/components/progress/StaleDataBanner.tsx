import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, OfflineBanner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';

interface StaleDataBannerProps {
  error: unknown;
  onRetry: () => void;
}

/** Says why the saved figures below it may be out of date. Renders nothing if they are current. */
export function StaleDataBanner({ error, onRetry }: StaleDataBannerProps): ReactNode {
  const { t } = useTranslation();
  if (!useIsOnline()) return <OfflineBanner message={t('progress.offline')} />;
  return error ? <ErrorState isCompact error={error} onRetry={onRetry} /> : null;
}
