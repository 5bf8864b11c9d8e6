import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  AvatarGroup,
  Card,
  Column,
  FoodTile,
  GradeBadge,
  HeroCard,
  Icon,
  IconText,
  PressableScale,
  Row,
  Tag,
  Text,
} from '@/components/ui';
import type { ListOverview } from '@/domain/lists/views';
import { useFormat } from '@/hooks/useFormat';
import { getTileRadius, sizes, spacing, useTheme } from '@/theme';

const HERO_BADGE_SIZE = 48;
const BADGE_SIZE = 36;

interface ListCardProps {
  list: ListOverview;
  isHero: boolean;
  onOpen: () => void;
  onOpenMenu: () => void;
}

export function ListCard({ list, isHero, onOpen, onOpenMenu }: ListCardProps): ReactNode {
  const { t } = useTranslation();
  const Surface = isHero ? HeroCard : Card;
  const badgeSize = isHero ? HERO_BADGE_SIZE : BADGE_SIZE;
  const menuPosition = {
    top: spacing.lg + (badgeSize - sizes.touchTarget) / 2,
    right: spacing.lg + badgeSize,
  };
  return (
    <View>
      <Surface onPress={onOpen} onLongPress={onOpenMenu} style={styles.card}>
        <Row align="flex-start" gap={sizes.touchTarget}>
          <Heading list={list} isHero={isHero} />
          <GradeBadge
            grade={list.ecoScore}
            size={badgeSize}
            isStale={list.analysedAt === null}
            isOnHero={isHero}
          />
        </Row>
        {isHero && list.itemCount > 0 && <Thumbnails list={list} isHero />}
        <Row justify="space-between" isWrapping>
          {isHero ? <SwapHint list={list} /> : <Thumbnails list={list} isHero={false} />}
          <Members list={list} isHero={isHero} />
        </Row>
      </Surface>
      {/* A sibling of the card, since screen readers cannot reach a button inside a button. */}
      <PressableScale
        aria-label={t('lists.menu.open', { name: list.name })}
        onPress={onOpenMenu}
        style={[styles.menuButton, menuPosition]}
      >
        <Icon name="ellipsis-horizontal" size={18} color={isHero ? 'onHeroMuted' : 'textMuted'} />
      </PressableScale>
    </View>
  );
}

type SectionProps = Pick<ListCardProps, 'list' | 'isHero'>;

function Heading({ list, isHero }: SectionProps): ReactNode {
  const { t } = useTranslation();
  const { formatCo2 } = useFormat();
  const details: string[] = [t('lists.itemCount', { count: list.itemCount })];
  if (list.totalCo2Kg !== null) details.push(formatCo2(list.totalCo2Kg));
  return (
    <Column isFlexible gap={2} align="flex-start">
      <Text
        variant={isHero ? 'heading' : 'subheading'}
        color={isHero ? 'onHero' : 'textPrimary'}
        numberOfLines={2}
      >
        {list.name}
      </Text>
      <Text variant="small" color={isHero ? 'onHeroMuted' : 'textMuted'}>
        {list.itemCount > 0 ? details.join(' · ') : t('lists.noItems')}
      </Text>
      {list.isPending && <Tag tone="warning" icon="sync-outline" label={t('lists.pending')} />}
    </Column>
  );
}

function Thumbnails({ list, isHero }: SectionProps): ReactNode {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  // Six hero tiles and their five gaps fill the card's width.
  const size = isHero
    ? Math.min(52, Math.floor((width - 4 * spacing.lg - 5 * spacing.sm) / 6))
    : 36;
  const illustrations = list.illustrations.slice(0, isHero ? 5 : 4);
  const hiddenCount = list.itemCount - illustrations.length;
  const counterStyle = {
    width: size,
    height: size,
    borderRadius: getTileRadius(size),
    backgroundColor: isHero ? colors.heroOverlay : colors.trackFill,
  };
  return (
    <Row aria-hidden gap={isHero ? spacing.sm : 6}>
      {illustrations.map((illustration, index) => (
        <FoodTile
          key={index}
          illustration={illustration}
          size={size}
          fill={isHero ? 'heroOverlay' : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <Column align="center" justify="center" style={counterStyle}>
          <Text
            allowFontScaling={false}
            variant={isHero ? 'body' : 'micro'}
            weight="semibold"
            color={isHero ? 'onHero' : 'textMuted'}
          >
            +{hiddenCount}
          </Text>
        </Column>
      )}
    </Row>
  );
}

function SwapHint({ list }: Pick<ListCardProps, 'list'>): ReactNode {
  const { t } = useTranslation();
  const { formatKg } = useFormat();
  const { swapCount, savedCo2Kg } = list.swapPlan;
  if (swapCount > 0) {
    return (
      <IconText icon="swap-horizontal" color="highlight" weight="semibold">
        {t('lists.report.swapsSave', { count: swapCount, saving: formatKg(savedCo2Kg) })}
      </IconText>
    );
  }
  if (list.itemCount === 0)
    return (
      <IconText icon="add" color="highlight" weight="semibold">
        {t('lists.add.label')}
      </IconText>
    );
  return (
    <IconText icon="checkmark-circle-outline" color="onHeroMuted">
      {t('lists.purchasedShare', {
        purchasedCount: list.purchasedItemCount,
        itemCount: list.itemCount,
      })}
    </IconText>
  );
}

function Members({ list, isHero }: SectionProps): ReactNode {
  const { t } = useTranslation();
  if (list.members.length <= 1) {
    return (
      <Text variant="micro" color={isHero ? 'onHeroMuted' : 'textMuted'}>
        {t('lists.justYou')}
      </Text>
    );
  }
  return (
    <AvatarGroup
      names={list.members.map((member) => member.displayName)}
      ringColor={isHero ? 'heroEnd' : 'cardFill'}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  menuButton: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
