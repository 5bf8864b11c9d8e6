import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, fontFamilies, gradeColors, spacing } from '@/theme';

import { Column, Row } from './layout';
import { Text } from './Text';

const GRADES = ['A', 'B', 'C', 'D', 'E', 'F'] as const;

/** Marks `grade` on the A to F scale. Without a grade it is a legend of the thresholds. */
export function GradeScale({ grade }: { grade?: (typeof GRADES)[number] | null }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = grade
    ? t('common.grade.label', { grade })
    : GRADES.map((step) => `${step} ${t(`common.grade.thresholds.${step}`)}`).join(', ');
  return (
    <Row accessible role="img" aria-label={label} gap={spacing.xs}>
      {GRADES.map((step) => {
        const isActive = step === grade;
        const { fill, text } = gradeColors[step];
        return (
          <Column key={step} gap={spacing.xs} style={isActive ? styles.activeStep : styles.step}>
            <View
              style={[styles.swatch, isActive && styles.activeSwatch, { backgroundColor: fill }]}
            >
              <Text
                allowFontScaling={false}
                variant={isActive ? 'heading' : 'small'}
                style={{ color: text, fontFamily: fontFamilies.bold }}
              >
                {step}
              </Text>
            </View>
            {!grade && (
              <Text variant="micro" color="textMuted" align="center" maxFontSizeMultiplier={1.3}>
                {t(`common.grade.thresholds.${step}`)}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flex: 1 },
  activeStep: {
    flex: 1.2,
    padding: 2,
    borderWidth: 2,
    borderColor: colors.textPrimary,
    borderRadius: 17,
  },
  swatch: { height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 9 },
  activeSwatch: { height: 44, borderRadius: 13 },
}));
