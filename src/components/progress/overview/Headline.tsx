import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Progress } from '@/api/generated';
import {
  Column,
  Figure,
  GradeBadge,
  HeroCard,
  IconText,
  IconTile,
  Illustration,
  Row,
  StatCard,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

const MIN_STAT_WIDTH = 138;

export function AvoidedHero({ avoidedKg }: { avoidedKg: number }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <HeroCard>
      <Row>
        <Column accessible isFlexible gap={2}>
          <Text variant="small" color="onHeroMuted">
            {t('progress.avoided.title')}
          </Text>
          <Figure
            testID="co2-avoided"
            value={avoidedKg}
            format={(kg) => (kg === 0 ? format.formatNumber(0) : format.formatCo2Value(kg))}
            unit={t('common.kgUnit')}
            color="highlight"
            unitColor="onHeroMuted"
          />
          {avoidedKg > 0 ? (
            <IconText icon="car-outline" color="onHero">
              {t('progress.avoided.driving', { distance: format.formatDrivingDistance(avoidedKg) })}
            </IconText>
          ) : (
            <IconText icon="swap-horizontal" color="onHero">
              {t('progress.avoided.none')}
            </IconText>
          )}
        </Column>
        <Illustration name="seedling" size={80} />
      </Row>
    </HeroCard>
  );
}

export function HeadlineStats({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { fontScale } = useWindowDimensions();
  const cardStyle = { flexGrow: 1, flexBasis: MIN_STAT_WIDTH * fontScale };
  return (
    <Row isWrapping gap={spacing.md} align="stretch">
      <Row align="stretch" style={cardStyle}>
        <StatCard
          leading={<GradeBadge grade={progress.averageEcoScore} size={32} />}
          value={t('common.ecoScore')}
          label={t('progress.onAverage')}
        />
      </Row>
      <Row align="stretch" style={cardStyle}>
        <StatCard
          testID="total-footprint"
          leading={<IconTile icon="footsteps-outline" size={32} />}
          value={formatKg(progress.totalFootprintKg)}
          label={t('progress.totalFootprint')}
        />
      </Row>
    </Row>
  );
}
