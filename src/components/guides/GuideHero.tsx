import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Guide } from '@/api/generated';
import {
  Column,
  GradeBadge,
  HeroCard,
  IconText,
  Illustration,
  Row,
  Tag,
  Text,
} from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useRegionName } from '@/hooks/useRegionName';
import { createThemedStyles, radii, spacing } from '@/theme';

/** The longest titles, in characters, that fit beside the illustration in the two larger styles. */
const MAX_DISPLAY_TITLE_LENGTH = 7;
const MAX_LARGE_TITLE_LENGTH = 10;

function selectTitleVariant(title: string): 'display' | 'title' | 'heading' {
  if (title.length <= MAX_DISPLAY_TITLE_LENGTH) return 'display';
  const isEveryWordShort = title.split(' ').every((word) => word.length <= MAX_LARGE_TITLE_LENGTH);
  return isEveryWordShort && title.length <= 2 * MAX_LARGE_TITLE_LENGTH ? 'title' : 'heading';
}

export function GuideHero({ guide }: { guide: Guide }): ReactNode {
  const styles = useStyles();
  const regionName = useRegionName(guide.region);
  return (
    <HeroCard style={styles.card}>
      <Row>
        <Column isFlexible gap={spacing.sm} align="flex-start">
          <Tag tone="hero" icon="location-outline" label={regionName} />
          <Text role="heading" variant={selectTitleVariant(guide.title)} color="onHero">
            {guide.title}
          </Text>
          <Text variant="small" color="onHeroMuted">
            {guide.summary}
          </Text>
        </Column>
        <View style={styles.halo}>
          <Illustration name={guide.illustration} size={84} />
        </View>
      </Row>
      <View style={styles.figures}>
        <HeroFigures guide={guide} />
      </View>
    </HeroCard>
  );
}

function HeroFigures({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatKg } = useFormat();
  const { ecoScore, typicalCo2Kg, serving } = guide;
  if (!ecoScore || typicalCo2Kg === null || !serving) {
    return (
      <IconText icon="information-circle-outline" color="onHeroMuted">
        {t('guides.hero.noFigure')}
      </IconText>
    );
  }
  const figures = [
    { kg: typicalCo2Kg, label: t('guides.hero.perKg') },
    { kg: serving.totalCo2Kg, label: t('guides.hero.perServing', { serving: serving.label }) },
  ];
  return (
    <Row gap={spacing.md} align="center">
      <Column gap={2} align="center">
        <GradeBadge grade={ecoScore} size={36} />
        <Text aria-hidden variant="tab" color="onHeroMuted">
          {t('common.ecoScore')}
        </Text>
      </Column>
      {figures.map(({ kg, label }) => (
        <Column key={label} accessible isFlexible style={styles.figure}>
          <Text variant="subheading" color="onHero">
            {formatKg(kg)}
          </Text>
          <Text variant="micro" color="onHeroMuted">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: spacing.lg },
  halo: {
    width: 116,
    height: 116,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.heroOverlay,
  },
  figures: { padding: spacing.md, borderRadius: 16, backgroundColor: colors.heroInset },
  figure: { paddingLeft: spacing.md, borderLeftWidth: 1, borderLeftColor: colors.heroOverlay },
}));
