import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeSwap } from '@/api/generated';
import { Banner } from '@/components/ui';

export function SwapTips({ swaps }: { swaps: RecipeSwap[] }): ReactNode {
  const { t } = useTranslation();
  return swaps.map(({ fromName, toName, tip }, index) => (
    <Banner
      key={index}
      tone="info"
      icon="swap-horizontal"
      title={t('recipes.cook.swap', { from: fromName.toLowerCase(), to: toName })}
      message={tip}
    />
  ));
}
