import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Progress } from '@/api/generated';
import { IconTile, ListRow, RowGroup, Text } from '@/components/ui';
import type { ProgressFilter } from '@/domain/progress/filter';
import { spacing } from '@/theme';

interface ProgressFooterProps {
  progress: Progress;
  filter: ProgressFilter;
}

export function ProgressFooter({ progress, filter }: ProgressFooterProps): ReactNode {
  const { t } = useTranslation();
  const { purchaseCount, unestimatedCount } = progress;
  return (
    <>
      <RowGroup>
        <ListRow
          hasChevron
          leading={<IconTile icon="receipt-outline" size={40} />}
          title={t('progress.history.title')}
          subtitle={t('progress.history.purchaseCount', { count: purchaseCount })}
          onPress={() => router.push({ pathname: '/purchases', params: filter })}
        />
        <ListRow
          hasChevron
          leading={<IconTile icon="calculator-outline" tone="blue" size={40} />}
          title={t('progress.howWeEstimate')}
          onPress={() => router.push('/how-we-estimate')}
        />
      </RowGroup>
      <Text variant="micro" color="textMuted" align="center" style={styles.note}>
        {unestimatedCount > 0 && `${t('progress.unestimated', { count: unestimatedCount })} `}
        {t('progress.coverage')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg },
});
