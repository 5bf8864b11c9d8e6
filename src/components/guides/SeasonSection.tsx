import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Column, Row, SectionHeader, Tag, Text } from '@/components/ui';
import { useLocale } from '@/hooks/useLocale';
import { useRegionName } from '@/hooks/useRegionName';
import { createThemedStyles, radii, spacing } from '@/theme';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

interface SeasonSectionProps {
  /** From 1 to 12. */
  months: number[];
  region: string;
}

export function SeasonSection({ months, region }: SeasonSectionProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const regionName = useRegionName(region);
  const monthFormat = new Intl.DateTimeFormat(useLocale(), { month: 'long' });
  if (months.length === 0) return null;

  const getMonthName = (month: number): string => monthFormat.format(new Date(2000, month - 1, 15));
  const currentMonth = new Date().getMonth() + 1;
  const isInSeason = months.includes(currentMonth);
  return (
    <>
      <SectionHeader title={t('guides.season.title')}>
        <Tag
          tone={isInSeason ? 'brand' : 'neutral'}
          label={t(isInSeason ? 'guides.season.inSeason' : 'guides.season.outOfSeason')}
        />
      </SectionHeader>
      <Card>
        <Column gap={spacing.sm}>
          <Row accessible role="img" aria-label={months.map(getMonthName).join(', ')} gap={3}>
            {MONTHS.map((month) => (
              <Column key={month} isFlexible gap={spacing.xs} align="center">
                <View style={[styles.month, months.includes(month) && styles.seasonMonth]}>
                  <Text
                    variant="micro"
                    weight="semibold"
                    color={months.includes(month) ? 'onButton' : 'textMuted'}
                    maxFontSizeMultiplier={1.3}
                  >
                    {getMonthName(month).charAt(0).toUpperCase()}
                  </Text>
                </View>
                <View style={[styles.marker, month === currentMonth && styles.currentMarker]} />
              </Column>
            ))}
          </Row>
          <Text variant="small" color="textMuted">
            {t('guides.season.hint', { region: regionName })}
          </Text>
        </Column>
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  month: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: 8,
    backgroundColor: colors.trackFill,
  },
  seasonMonth: { backgroundColor: colors.buttonFill },
  marker: { width: 6, height: 6, borderRadius: radii.pill },
  currentMarker: { backgroundColor: colors.textPrimary },
}));
