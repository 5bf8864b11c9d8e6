import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListReport } from '@/api/generated';
import {
  Button,
  Card,
  Column,
  ErrorState,
  Figure,
  FoodTile,
  GradeBadge,
  IconText,
  Row,
  Text,
} from '@/components/ui';
import { useAnalyseList } from '@/hooks/lists/useAnalyseList';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';

interface AnalyseCardProps {
  listId: string;
  /** Null before the first analysis. */
  staleReport: ListReport;
  isOffline: boolean;
}

/** Takes the place of the report until the list is analysed, and again once it changes. */
export function AnalyseCard({ listId, staleReport, isOffline }: AnalyseCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const analysis = useAnalyseList(listId);
  const staleTotalKg = staleReport?.totalCo2Kg ?? null;

  return (
    <Card style={styles.card}>
      {staleTotalKg === null ? (
        <Row gap={spacing.md}>
          <FoodTile illustration="seedling" size={52} />
          <Column isFlexible>
            <Text variant="subheading">{t('lists.report.introTitle')}</Text>
            <Text variant="small" color="textMuted">
              {t('lists.report.introMessage')}
            </Text>
          </Column>
        </Row>
      ) : (
        <Row>
          <Column isFlexible>
            <Figure value={staleTotalKg} variant="title" color="textMuted" />
            <IconText icon="time-outline">{t('lists.report.stale')}</IconText>
          </Column>
          <GradeBadge isStale grade={staleReport?.ecoScore ?? null} size={48} />
        </Row>
      )}
      {isOffline ? (
        <Row
          accessible
          role="button"
          aria-disabled
          isWrapping
          justify="space-between"
          style={styles.unavailableButton}
        >
          <IconText icon="refresh" variant="body" weight="semibold">
            {t('lists.report.analyse')}
          </IconText>
          <Text variant="small" color="textMuted">
            {t('errors.offline')}
          </Text>
        </Row>
      ) : (
        <Button
          size="medium"
          icon={staleReport ? 'refresh' : 'leaf-outline'}
          label={t(analysis.isPending ? 'lists.report.analysing' : 'lists.report.analyse')}
          isLoading={analysis.isPending}
          onPress={() => analysis.mutate()}
        />
      )}
      {analysis.isError && !isOffline && <ErrorState isCompact error={analysis.error} />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.md, paddingTop: 14 },
  unavailableButton: {
    minHeight: sizes.touchTarget,
    alignContent: 'center',
    paddingHorizontal: 14,
    borderRadius: radii.control,
    backgroundColor: colors.trackFill,
  },
}));
