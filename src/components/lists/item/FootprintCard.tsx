import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  Divider,
  Figure,
  GradeBadge,
  IconTile,
  ImpactBars,
  LoadingState,
  PressableScale,
  Row,
  Text,
  type IconName,
} from '@/components/ui';
import type { ItemView } from '@/domain/lists/views';
import { useFormat } from '@/hooks/useFormat';
import { sizes, spacing } from '@/theme';

interface FootprintCardProps {
  item: ItemView;
  isOffline: boolean;
  onEditAmount: () => void;
  onChangeFood: () => void;
}

export function FootprintCard(props: FootprintCardProps): ReactNode {
  const { item, isOffline, onEditAmount, onChangeFood } = props;
  const { t } = useTranslation();
  const { formatIntensity, formatMass, formatAmount } = useFormat();
  const { totalCo2Kg, massKg, co2Kg } = item;

  if (item.isEstimating && (item.isPending || isOffline)) {
    return (
      <NoticeCard
        icon="sync-outline"
        title={t('lists.pending')}
        message={t('lists.item.estimateLater')}
      />
    );
  }
  if (totalCo2Kg === null || massKg === null || co2Kg === null) {
    return item.isEstimating ? (
      <Card>
        <LoadingState label={t('lists.item.estimating')} />
      </Card>
    ) : (
      <NotEstimatedCard {...props} />
    );
  }
  return (
    <Card isPadded={false}>
      <Column gap={spacing.md} style={styles.figures}>
        <Row>
          <Column isFlexible>
            <Figure value={totalCo2Kg} variant="title" />
            <Text variant="small" color="textMuted">
              {/* The intensity is per kg, so the mass is in kg under either unit system. */}
              {t('lists.item.calculation', {
                mass: formatAmount(massKg, 'kilogram'),
                intensity: formatIntensity(co2Kg),
              })}
            </Text>
          </Column>
          <GradeBadge grade={item.grade} size={48} />
        </Row>
        <ImpactBars hasNotes impacts={item.impacts} />
      </Column>
      <Divider />
      <Column style={styles.provenance}>
        {item.isAmountAssumed && (
          <ActionLine actionLabel={t('lists.item.setAmount')} onAction={onEditAmount}>
            {t('lists.item.assumed', { mass: formatMass(massKg) })}
          </ActionLine>
        )}
        <ActionLine
          actionLabel={t('lists.item.change')}
          accessibilityLabel={t('lists.item.changeFood')}
          onAction={onChangeFood}
        >
          {t('lists.item.matchedTo')}{' '}
          <Text variant="small" weight="semibold">
            {item.foodName ?? item.name}
          </Text>
        </ActionLine>
        <Text variant="micro" color="textMuted" style={styles.source}>
          {item.proxyName ? `${t('lists.item.proxy', { name: item.proxyName })} ` : null}
          {t('lists.item.source')}
        </Text>
      </Column>
    </Card>
  );
}

function NotEstimatedCard({ item, onEditAmount, onChangeFood }: FootprintCardProps): ReactNode {
  const { t } = useTranslation();
  const lacksMass = item.co2Kg !== null;
  const isHousehold = item.group === 'non_food';
  const reason = isHousehold ? 'household' : lacksMass ? 'noMass' : 'unmatched';
  return (
    <NoticeCard
      icon="help-outline"
      title={t('common.notEstimated')}
      message={t(`lists.item.${reason}`)}
    >
      {lacksMass && (
        <Button size="medium" label={t('lists.item.setAmount')} onPress={onEditAmount} />
      )}
      <Button
        size="medium"
        variant={reason === 'unmatched' ? 'primary' : 'tonal'}
        icon="search-outline"
        label={t('lists.item.chooseFood')}
        onPress={onChangeFood}
      />
    </NoticeCard>
  );
}

interface NoticeCardProps {
  icon: IconName;
  title: string;
  message: string;
  children?: ReactNode;
}

function NoticeCard({ icon, title, message, children }: NoticeCardProps): ReactNode {
  return (
    <Card style={styles.notice}>
      <Row gap={spacing.md} align="flex-start">
        <IconTile icon={icon} size={44} />
        <Column isFlexible>
          <Text variant="subheading">{title}</Text>
          <Text variant="small" color="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {children}
    </Card>
  );
}

interface ActionLineProps {
  actionLabel: string;
  accessibilityLabel?: string;
  onAction: () => void;
  children: ReactNode;
}

function ActionLine({
  actionLabel,
  accessibilityLabel,
  onAction,
  children,
}: ActionLineProps): ReactNode {
  return (
    <Row justify="space-between">
      <Text variant="small" color="textMuted">
        {children}
      </Text>
      <PressableScale aria-label={accessibilityLabel} onPress={onAction} style={styles.action}>
        <Text variant="small" weight="semibold" color="buttonFill">
          {actionLabel}
        </Text>
      </PressableScale>
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { padding: spacing.lg, paddingVertical: 14 },
  provenance: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  source: { marginTop: -6, pointerEvents: 'none' },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  notice: { gap: spacing.md },
});
