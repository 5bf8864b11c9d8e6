import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';

import { LeafScene } from './art';
import { Banner } from './Banner';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';

interface ErrorStateProps {
  /** May be absent for a query that is paused while the device is offline. */
  error?: unknown;
  onRetry?: () => void;
  /** Draws a banner instead of filling the screen. */
  isCompact?: boolean;
}

export function ErrorState({ error, onRetry, isCompact = false }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = !useIsOnline() || isApiError(error, 'offline');
  const icon = isOffline ? 'cloud-offline-outline' : 'alert-circle-outline';

  if (isCompact) {
    return (
      <Banner
        icon={icon}
        tone={isOffline ? 'warning' : 'error'}
        message={isOffline ? t('errors.offline') : getErrorMessage(error)}
        actionLabel={t('common.actions.retry')}
        onAction={onRetry}
      />
    );
  }
  return (
    <EmptyState
      art={
        <LeafScene height={170}>
          <Icon name={icon} size={68} color="buttonFill" />
        </LeafScene>
      }
      title={isOffline ? t('errors.offline') : t('common.errorTitle')}
      message={isOffline ? t('common.offline.retryHint') : getErrorMessage(error)}
    >
      {onRetry && (
        <Button
          variant="tonal"
          icon="refresh"
          label={t('common.actions.retry')}
          onPress={onRetry}
        />
      )}
    </EmptyState>
  );
}
