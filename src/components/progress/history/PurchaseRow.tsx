import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase } from '@/api/generated';
import { Co2Label, FoodTile, GradeBadge, ListRow, Row, Text } from '@/components/ui';
import { usePersonName } from '@/hooks/progress/usePersonName';
import { useFormat } from '@/hooks/useFormat';

interface PurchaseRowProps {
  purchase: Purchase;
  isHousehold: boolean;
  onPress: () => void;
}

export function PurchaseRow({ purchase, isHousehold, onPress }: PurchaseRowProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const getPersonName = usePersonName();
  const details = [
    format.formatAmount(purchase.quantity, purchase.unit),
    isHousehold && getPersonName(purchase.buyerId, purchase.buyerName),
    purchase.avoidedCo2Kg > 0 && t('progress.history.swapped'),
  ];
  return (
    <ListRow
      leading={<FoodTile illustration={purchase.illustration} />}
      title={purchase.name}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={
        purchase.totalCo2Kg === null ? (
          <Text variant="small" color="textMuted">
            {t('common.notEstimated')}
          </Text>
        ) : (
          <Row gap={10}>
            <Co2Label kg={purchase.totalCo2Kg} />
            <GradeBadge grade={purchase.grade} />
          </Row>
        )
      }
    />
  );
}
