import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner, Screen, TitleBar } from '@/components/ui';

export default function ListsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<TitleBar title={t('common.tabs.lists')} />}>
      <OfflineBanner />
    </Screen>
  );
}
