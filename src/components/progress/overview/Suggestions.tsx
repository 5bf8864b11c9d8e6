import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProgressSuggestion } from '@/api/generated';
import { Card, Column, Icon, Row, SectionHeader, Text } from '@/components/ui';
import { toInlineName } from '@/domain/progress/names';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { SwapPicture } from '../SwapPicture';

export function Suggestions({ suggestions }: { suggestions: ProgressSuggestion[] }): ReactNode {
  const { t } = useTranslation();
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('progress.suggestions.title')} />
      {suggestions.map((suggestion) => (
        <SuggestionCard key={suggestion.foodId} suggestion={suggestion} />
      ))}
    </>
  );
}

function SuggestionCard({ suggestion }: { suggestion: ProgressSuggestion }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { foodId, name } = suggestion;
  return (
    <Card
      style={styles.card}
      onPress={() => router.push({ pathname: '/guide/new', params: { query: name, foodId } })}
    >
      <Row gap={spacing.md}>
        <SwapPicture
          fromIllustration={suggestion.illustration}
          toIllustration={suggestion.toIllustration}
        />
        <Column isFlexible>
          <Text weight="semibold">{suggestion.toName}</Text>
          <Text variant="small" color="textMuted">
            {t('progress.swaps.insteadOf', { name: toInlineName(name) })}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="numericLabel" color="brand" maxFontSizeMultiplier={1.4}>
            {format.formatSaving(suggestion.monthlySavingKg)}
          </Text>
          <Text variant="micro" color="textMuted" maxFontSizeMultiplier={1.4}>
            {t('progress.suggestions.perMonth')}
          </Text>
        </Column>
      </Row>
      <Text variant="small">{suggestion.tip}</Text>
      <Row justify="space-between">
        <Text variant="micro" color="textMuted">
          {t('progress.suggestions.rate', {
            count: suggestion.purchaseCount,
            footprint: format.formatCo2(suggestion.footprintKg),
          })}
        </Text>
        <Row gap={2}>
          <Text variant="small" weight="semibold" color="brand">
            {t('progress.suggestions.openGuide')}
          </Text>
          <Icon name="chevron-forward" size={14} color="brand" />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: 14 },
});
