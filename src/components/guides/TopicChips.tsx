import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideSuggestion } from '@/api/generated';
import { BottomSheet, Chip, ChipRow, Row, SectionHeader } from '@/components/ui';
import { useGuideTopics } from '@/hooks/guides/useGuideSuggestions';

import { openSuggestedGuide } from './openGuide';

/** Topics to offer after those from the user's lists. */
const STARTER_FOOD_IDS = ['ground-coffee', 'ground-beef', 'dark-chocolate', 'egg', 'canned-tuna'];

/** A row of topics, those from the user's lists first, and a sheet with all of them. */
export function TopicChips(): ReactNode {
  const { t, i18n } = useTranslation();
  const { data, refetch } = useGuideTopics();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  if (!data) return null;

  const collator = new Intl.Collator(i18n.language);
  const listedTopics = data.suggestions.filter(({ isFromLists }) => isFromLists);
  const otherTopics = data.suggestions
    .filter(({ isFromLists }) => !isFromLists)
    .sort((first, second) => collator.compare(first.title, second.title));
  const starterTopics = otherTopics.filter(({ foodId }) => STARTER_FOOD_IDS.includes(foodId));

  function renderChip(topic: GuideSuggestion): ReactNode {
    return (
      <Chip
        key={topic.foodId}
        label={topic.title}
        illustration={topic.illustration}
        onPress={() => {
          setIsSheetOpen(false);
          openSuggestedGuide(topic);
        }}
      />
    );
  }

  return (
    <>
      <ChipRow>
        <Chip
          icon="grid-outline"
          label={t('guides.topics.all')}
          onPress={() => setIsSheetOpen(true)}
        />
        {[...listedTopics, ...starterTopics].map(renderChip)}
      </ChipRow>
      <BottomSheet
        isOpen={isSheetOpen}
        title={t('guides.topics.all')}
        subtitle={t('guides.topics.hint')}
        onClose={() => setIsSheetOpen(false)}
      >
        {listedTopics.length > 0 && (
          <>
            <SectionHeader variant="label" title={t('guides.topics.fromLists')} />
            <Row isWrapping>{listedTopics.map(renderChip)}</Row>
            <SectionHeader variant="label" title={t('guides.topics.others')} />
          </>
        )}
        <Row isWrapping>{otherTopics.map(renderChip)}</Row>
      </BottomSheet>
    </>
  );
}
