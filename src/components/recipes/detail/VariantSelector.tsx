import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecipeLevel, RecipeVariant } from '@/api/generated';
import { GradeBadge, HeroBackground, Icon, PressableScale, Row, Text } from '@/components/ui';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/context';
import { createThemedStyles, spacing } from '@/theme';

const CARD_RADIUS = 18;

interface VariantSelectorProps {
  variants: RecipeVariant[];
  level: RecipeLevel;
  onChange: (level: RecipeLevel) => void;
}

export function VariantSelector({ variants, level, onChange }: VariantSelectorProps): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <Row role="radiogroup" aria-label={t('recipes.detail.variants')} align="stretch">
      {variants.map((variant) => (
        <VariantCard
          key={variant.level}
          variant={variant}
          isSelected={variant.level === level}
          onPress={() => {
            haptics.playSelection();
            onChange(variant.level);
          }}
        />
      ))}
    </Row>
  );
}

interface VariantCardProps {
  variant: RecipeVariant;
  isSelected: boolean;
  onPress: () => void;
}

function VariantCard({ variant, isSelected, onPress }: VariantCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatCo2, formatCo2Value } = useFormat();
  const { level, co2Kg, ecoScore } = variant;
  const name = t(`recipes.levels.${level}`);
  const summary =
    co2Kg === null
      ? t('common.notEstimated')
      : `${t('common.ecoScore')} ${ecoScore}, ${formatCo2(co2Kg)}`;
  return (
    <PressableScale
      role="radio"
      aria-checked={isSelected}
      aria-label={`${name}, ${summary}`}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      {isSelected && <HeroBackground radius={CARD_RADIUS} />}
      <Row isWrapping gap={2} justify="space-between">
        <Text
          variant="small"
          weight="semibold"
          color={isSelected ? 'onHero' : 'textPrimary'}
          maxFontSizeMultiplier={1.4}
        >
          {name}
        </Text>
        {ecoScore && <GradeBadge grade={ecoScore} size={24} />}
      </Row>
      <Text
        variant="heading"
        color={isSelected ? 'highlight' : 'textPrimary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.figure}
      >
        {co2Kg === null ? '–' : formatCo2Value(co2Kg)}
      </Text>
      <Row gap={2} justify="space-between">
        <Text
          variant="micro"
          color={isSelected ? 'onHeroMuted' : 'textMuted'}
          maxFontSizeMultiplier={1.4}
        >
          {t('common.co2Unit')}
        </Text>
        {isSelected && <Icon name="checkmark-circle" size={16} color="highlight" />}
      </Row>
    </PressableScale>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    justifyContent: 'space-between',
    padding: 10,
    backgroundColor: colors.cardFill,
    borderWidth: 1,
    borderColor: colors.borderSubtle,
    borderRadius: CARD_RADIUS,
  },
  selected: { backgroundColor: colors.heroEnd, borderColor: colors.heroStart },
  figure: { marginTop: spacing.sm, marginBottom: 2 },
}));
