import { router, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Button,
  Column,
  HeroCard,
  IconText,
  Text,
  TextField,
  useAnnouncement,
} from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useGuideSuggestions } from '@/hooks/guides/useGuideSuggestions';
import { useRegionName } from '@/hooks/useRegionName';
import { spacing } from '@/theme';

import { buildSuggestionHref } from './openGuide';
import { SuggestionRows } from './SuggestionRows';

const MAX_QUERY_LENGTH = 200;
const MAX_SUGGESTION_COUNT = 5;

export function GuideEntry(): ReactNode {
  const { t } = useTranslation();
  const regionName = useRegionName(useCurrentUser().region);
  const [query, setQuery] = useState('');
  const [isQueryMissing, setIsQueryMissing] = useState(false);
  const suggestions = useGuideSuggestions(query).slice(0, MAX_SUGGESTION_COUNT);

  useAnnouncement(isQueryMissing ? t('guides.entry.missing') : undefined);

  function changeQuery(text: string): void {
    setQuery(text);
    setIsQueryMissing(false);
  }

  function openGuide(href: Href): void {
    Keyboard.dismiss();
    changeQuery('');
    router.push(href);
  }

  function submitQuery(): void {
    if (query.trim() === '') setIsQueryMissing(true);
    else openGuide({ pathname: '/guide/new', params: { query: query.trim() } });
  }

  return (
    <>
      <HeroCard>
        <Column gap={spacing.md}>
          <Column gap={spacing.xs}>
            <Text role="heading" variant="heading" color="onHero">
              {t('guides.entry.title')}
            </Text>
            <IconText icon="location-outline" color="onHeroMuted">
              {t('guides.entry.region', { region: regionName })}
            </IconText>
          </Column>
          <TextField
            isLabelHidden
            icon="search-outline"
            label={t('guides.entry.label')}
            placeholder={t('guides.entry.label')}
            value={query}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            enterKeyHint="go"
            onChangeText={changeQuery}
            onSubmitEditing={submitQuery}
            trailing={
              <Button
                size="medium"
                label={t('guides.entry.generate')}
                style={styles.button}
                onPress={submitQuery}
              />
            }
          />
          {isQueryMissing && (
            <Text role="alert" variant="small" color="highlight">
              {t('guides.entry.missing')}
            </Text>
          )}
        </Column>
      </HeroCard>
      <SuggestionRows
        suggestions={suggestions}
        onSelect={(suggestion) => openGuide(buildSuggestionHref(suggestion))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: 11 },
});
