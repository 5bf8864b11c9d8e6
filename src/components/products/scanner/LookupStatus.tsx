import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import { Banner, Card } from '@/components/ui';
import type { LookupState } from '@/hooks/products/useBarcodeLookup';
import type { PendingScan } from '@/hooks/products/usePendingScans';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { openProduct } from '../navigation';
import { ProductRow } from '../ProductRow';

interface LookupStatusProps {
  state: LookupState;
  hasList: boolean;
  onRetry: (scan: PendingScan) => void;
}

export function LookupStatus({ state, hasList, onRetry }: LookupStatusProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  switch (state.status) {
    case 'lookingUp':
      return (
        <Banner tone="info" icon="hourglass-outline" title={t('products.scanner.lookingUp')} />
      );
    case 'found':
      return (
        <Card isPadded={false}>
          <ProductRow
            product={state.product}
            subtitle={hasList ? t('products.scanner.addedToList') : undefined}
            onPress={() => openProduct(state.product.id)}
          />
        </Card>
      );
    case 'queued':
      return (
        <Banner
          icon={
            isApiError(state.error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'
          }
          title={
            isApiError(state.error, 'offline')
              ? `${t('errors.offline')}.`
              : getErrorMessage(state.error)
          }
          message={t('products.scanner.queued')}
          actionLabel={t('common.actions.retry')}
          onAction={() => onRetry(state.scan)}
        />
      );
    default:
      return null;
  }
}
