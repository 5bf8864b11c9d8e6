import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Column, OfflineBanner, Row } from '@/components/ui';
import type { ListView } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useShareAsText } from '@/hooks/listDetail/useShareAsText';
import { spacing } from '@/theme';

import { AnalyseCard } from './AnalyseCard';
import { ReportCard } from './ReportCard';

const INSTACART_REGIONS = ['US', 'CA'];

interface ListSummaryProps {
  list: ListView;
  isOffline: boolean;
  /** A swap ends with an analysis, so the report does not show as stale meanwhile. */
  isSwapping: boolean;
  onShare: () => void;
  onOpenSwapPlan: () => void;
}

export function ListSummary({
  list,
  isOffline,
  isSwapping,
  onShare,
  onOpenSwapPlan,
}: ListSummaryProps): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const shareAsText = useShareAsText(list);
  const { report } = list;
  const hasItems = list.items.length > 0;
  const hasItemsToBuy = list.items.some((item) => !item.purchased);
  const hasCurrentReport = report !== null && (list.analysedAt !== null || isSwapping);
  const hasInstacart =
    hasItems && INSTACART_REGIONS.includes(user.region) && user.features.includes('instacart');

  return (
    <Column gap={spacing.md}>
      <OfflineBanner isServerUnreachable={isOffline} />
      {hasItems && hasCurrentReport && (
        <ReportCard report={report} swapPlan={list.swapPlan} onOpenSwapPlan={onOpenSwapPlan} />
      )}
      {hasItems && !hasCurrentReport && (
        <AnalyseCard listId={list.id} staleReport={report} isOffline={isOffline} />
      )}
      {!isOffline && (
        <Row isWrapping>
          <Button
            size="medium"
            variant="secondary"
            icon="share-outline"
            label={t('lists.menu.share')}
            onPress={onShare}
            style={styles.button}
          />
          {hasInstacart && (
            <Button
              size="medium"
              variant="secondary"
              icon="cart-outline"
              label={t('lists.detail.instacart')}
              onPress={() =>
                router.push({ pathname: '/instacart/[listId]', params: { listId: list.id } })
              }
              style={styles.button}
            />
          )}
          {!hasInstacart && hasItemsToBuy && (
            <Button
              size="medium"
              variant="secondary"
              icon="chatbubble-outline"
              label={t('lists.menu.sendText')}
              onPress={shareAsText}
              style={styles.button}
            />
          )}
        </Row>
      )}
      {hasItems && !hasItemsToBuy && (
        <Banner
          tone="info"
          icon="checkmark-circle-outline"
          title={t('lists.detail.allDone')}
          message={t('lists.detail.allDoneDetail')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
