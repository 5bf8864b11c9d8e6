import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Purchase } from '@/api/generated';
import {
  Banner,
  BottomSheet,
  Button,
  Card,
  Column,
  Figure,
  FoodTile,
  GradeBadge,
  IconText,
  Row,
  Text,
  useSnackbar,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useDeletePurchase } from '@/hooks/progress/useHistory';
import { usePersonName } from '@/hooks/progress/usePersonName';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

interface PurchaseSheetProps {
  purchase: Purchase;
  onClose: () => void;
}

export function PurchaseSheet({ purchase, onClose }: PurchaseSheetProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const getPersonName = usePersonName();
  const getErrorMessage = useErrorMessage();
  const { showSnackbar } = useSnackbar();
  const deletePurchase = useDeletePurchase();
  const isOwnPurchase = purchase.buyerId === useCurrentUser().id;
  const details = [
    format.formatAmount(purchase.quantity, purchase.unit),
    format.formatRelativeDay(purchase.purchasedAt),
    getPersonName(purchase.buyerId, purchase.buyerName),
  ];

  function removePurchase(): void {
    deletePurchase.mutate(purchase.id, {
      onSuccess: () => {
        onClose();
        showSnackbar({ message: t('progress.history.removed') });
      },
    });
  }

  return (
    <BottomSheet
      title={purchase.name}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<FoodTile illustration={purchase.illustration} size={56} />}
      onClose={onClose}
    >
      <PurchaseFigures purchase={purchase} />
      <Text variant="small" color="textMuted">
        {t(isOwnPurchase ? 'progress.history.removeHint' : 'progress.history.buyerOnly')}
      </Text>
      {deletePurchase.error && (
        <Banner tone="error" message={getErrorMessage(deletePurchase.error)} />
      )}
      {isOwnPurchase && (
        <Button
          variant="destructive"
          icon="trash-outline"
          label={t('progress.history.remove')}
          isLoading={deletePurchase.isPending}
          onPress={removePurchase}
        />
      )}
    </BottomSheet>
  );
}

function PurchaseFigures({ purchase }: { purchase: Purchase }): ReactNode {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  if (purchase.totalCo2Kg === null) {
    return <Banner tone="info" message={t('progress.history.notEstimated')} />;
  }
  return (
    <Card>
      <Row>
        <Column isFlexible gap={spacing.xs}>
          <Figure variant="title" value={purchase.totalCo2Kg} />
          {purchase.avoidedCo2Kg > 0 && (
            <IconText icon="swap-horizontal" color="brand">
              {t('progress.history.avoided', { avoided: formatCo2(purchase.avoidedCo2Kg) })}
            </IconText>
          )}
        </Column>
        <GradeBadge grade={purchase.grade} size={48} />
      </Row>
    </Card>
  );
}
