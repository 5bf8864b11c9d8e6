import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

/** Exclusions describe typical products, so a user who has any is told to read the label. */
export function LabelReminder(): ReactNode {
  const { t } = useTranslation();
  if (useCurrentUser().exclusions.length === 0) return null;
  return (
    <IconText icon="information-circle-outline" variant="micro">
      {t('lists.swap.checkLabels')}
    </IconText>
  );
}
