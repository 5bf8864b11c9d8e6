import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { MemberContribution, Progress } from '@/api/generated';
import {
  Avatar,
  Button,
  Card,
  Column,
  IconTile,
  ListRow,
  Row,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/ui';
import { usePersonName } from '@/hooks/progress/usePersonName';
import { useFormat } from '@/hooks/useFormat';
import { avatarColors, radii, spacing } from '@/theme';

/** Shows the members as parts of one total, in the server's order, which is not a ranking. */
export function MemberBreakdown({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { members, co2AvoidedKg } = progress;
  if (members.length < 2) return null;
  return (
    <>
      <SectionHeader title={t('progress.household.title')} />
      <RowGroup dividerInset={0}>
        {co2AvoidedKg > 0 && (
          <Column gap={10} style={styles.total}>
            <Text weight="semibold">
              {t('progress.household.total', { avoided: formatKg(co2AvoidedKg) })}
            </Text>
            <Row aria-hidden gap={3}>
              {members.map((member, index) => (
                <MemberSegment key={member.userId} avoidedKg={member.avoidedKg} index={index} />
              ))}
            </Row>
          </Column>
        )}
        {members.map((member, index) => (
          <MemberRow key={member.userId ?? 'deleted'} member={member} index={index} />
        ))}
      </RowGroup>
    </>
  );
}

function MemberSegment({ avoidedKg, index }: { avoidedKg: number; index: number }): ReactNode {
  if (avoidedKg === 0) return null;
  const backgroundColor = avatarColors.fills[index % avatarColors.fills.length];
  return <View style={[styles.segment, { flexGrow: avoidedKg * 100, backgroundColor }]} />;
}

function MemberRow({ member, index }: { member: MemberContribution; index: number }): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const getPersonName = usePersonName();
  return (
    <ListRow
      leading={<Avatar name={member.displayName ?? ''} colorIndex={index} />}
      title={getPersonName(member.userId, member.displayName)}
      subtitle={t('progress.household.memberFootprint', {
        count: member.purchaseCount,
        footprint: formatKg(member.footprintKg),
      })}
      trailing={
        <Column align="flex-end">
          <Text variant="numericLabel" color="brand">
            {formatKg(member.avoidedKg)}
          </Text>
          <Text variant="micro" color="textMuted">
            {t('progress.household.memberAvoided')}
          </Text>
        </Column>
      }
    />
  );
}

export function InviteCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.invite}>
      <Row gap={spacing.md} align="flex-start">
        <IconTile icon="people-outline" tone="blue" size={40} />
        <Column isFlexible gap={2}>
          <Text role="heading" weight="semibold">
            {t('progress.household.inviteTitle')}
          </Text>
          <Text variant="small" color="textMuted">
            {t('progress.household.inviteMessage')}
          </Text>
        </Column>
      </Row>
      <Button
        variant="tonal"
        size="medium"
        icon="share-outline"
        label={t('progress.household.inviteAction')}
        onPress={() => router.navigate('/')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { padding: 14 },
  segment: { height: 14, minWidth: 14, borderRadius: radii.pill },
  invite: { gap: spacing.md },
});
