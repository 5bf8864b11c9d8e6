import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column, FoodTile, GradeBadge, IconButton, Row, Tag, Text } from '@/components/ui';
import type { OrderLine } from '@/domain/instacartOrder';
import { sizes, spacing } from '@/theme';

import { OfferDetails } from './OfferDetails';

interface MatchRowProps {
  line: OrderLine;
  currency: string;
  onOpen: () => void;
  onToggleSkipped: () => void;
}

export function MatchRow({ line, currency, onOpen, onToggleSkipped }: MatchRowProps): ReactNode {
  const { t } = useTranslation();
  const { itemName: name, offer, isSkipped } = line;
  return (
    <Row gap={spacing.md} style={styles.row}>
      <FoodTile illustration={offer?.illustration ?? line.illustration} />
      <Column accessible isFlexible gap={1}>
        <MatchSummary line={line} currency={currency} />
      </Column>
      {isSkipped ? (
        <Button
          variant="text"
          size="medium"
          label={t('instacart.restore')}
          accessibilityLabel={t('instacart.restoreLabel', { name })}
          onPress={onToggleSkipped}
        />
      ) : (
        <Row gap={0} style={styles.actions}>
          <IconButton
            variant="plain"
            icon={offer ? 'swap-horizontal-outline' : 'search-outline'}
            accessibilityLabel={t('instacart.changeLabel', { name })}
            onPress={onOpen}
          />
          <IconButton
            variant="plain"
            icon="close"
            accessibilityLabel={t('instacart.skipLabel', { name })}
            onPress={onToggleSkipped}
          />
        </Row>
      )}
    </Row>
  );
}

function MatchSummary({ line, currency }: Pick<MatchRowProps, 'line' | 'currency'>): ReactNode {
  const { t } = useTranslation();
  const { itemName, offer, isSkipped } = line;
  if (isSkipped || !offer) {
    return (
      <>
        <Text weight="semibold" color={isSkipped ? 'textMuted' : 'textPrimary'}>
          {itemName}
        </Text>
        <Row isWrapping gap={6}>
          {!isSkipped && <Tag tone="warning" label={t('instacart.noMatch')} />}
          <Text variant="small" color="textMuted">
            {t(isSkipped ? 'instacart.skipped' : 'instacart.sentByName')}
          </Text>
        </Row>
      </>
    );
  }
  return (
    <>
      <Text variant="micro" color="textMuted" numberOfLines={1}>
        {t('instacart.forItem', { name: itemName })}
      </Text>
      <Row gap={6}>
        <Text weight="semibold">{offer.name}</Text>
        {offer.grade && <GradeBadge grade={offer.grade} size={20} />}
      </Row>
      <Text variant="small" color="textMuted">
        <OfferDetails offer={offer} currency={currency} />
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row, paddingLeft: 14, paddingRight: spacing.xs, paddingVertical: 10 },
  actions: { marginLeft: -spacing.sm },
});
