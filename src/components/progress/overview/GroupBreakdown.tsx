import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { GroupFootprint } from '@/api/generated';
import {
  Card,
  Co2Label,
  Column,
  FoodTile,
  ProgressBar,
  Row,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { SectionLink } from './SectionLink';

const COLLAPSED_GROUP_COUNT = 5;

interface GroupBreakdownProps {
  groups: GroupFootprint[];
  totalKg: number;
}

export function GroupBreakdown({ groups, totalKg }: GroupBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  if (totalKg === 0) return null;

  const maxKg = Math.max(...groups.map((group) => group.footprintKg));
  const visibleGroups = isExpanded ? groups : groups.slice(0, COLLAPSED_GROUP_COUNT);
  return (
    <>
      <SectionHeader title={t('progress.groups.title')}>
        {groups.length > COLLAPSED_GROUP_COUNT && (
          <SectionLink
            label={t(isExpanded ? 'progress.showLess' : 'progress.showMore')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </SectionHeader>
      <Card style={styles.card}>
        {visibleGroups.map(({ group, illustration, footprintKg }) => (
          <Row key={group} accessible gap={spacing.md}>
            <FoodTile illustration={illustration} size={36} />
            <Column isFlexible gap={5}>
              <Row justify="space-between" align="baseline">
                <Text variant="small" weight="semibold">
                  {t(`common.groups.${group}`, { defaultValue: group })}
                  <Text variant="small" color="textMuted">
                    {` · ${formatPercent(footprintKg / totalKg)}`}
                  </Text>
                </Text>
                <Co2Label kg={footprintKg} />
              </Row>
              <ProgressBar share={footprintKg / maxKg} />
            </Column>
          </Row>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: 14 },
});
