import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ErrorState, SkeletonRows } from '@/components/ui';
import type { ScanHistory } from '@/hooks/products/useScanHistory';
import { useTheme } from '@/theme';

interface HistoryFooterProps {
  history: ScanHistory;
  emptyState: ReactNode;
}

export function HistoryFooter({ history, emptyState }: HistoryFooterProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { scans, error, retry, isLoadingMore } = history;
  if (scans?.length === 0) return emptyState;
  if (isLoadingMore) {
    return <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />;
  }
  if (error) return <ErrorState error={error} onRetry={retry} isCompact />;
  return scans ? null : <SkeletonRows count={4} />;
}
