import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Exclusion } from '@/api/generated';
import { zExclusion } from '@/api/generated/zod.gen';
import { Banner, Chip, NavigationBar, Row, Screen, Text } from '@/components/ui';
import { useSettings } from '@/hooks/account/useSettings';

import { HiddenSwapSection } from './HiddenSwapSection';

const ILLUSTRATIONS: Record<Exclusion, string> = {
  meat: 'cut-of-meat',
  fish: 'fish',
  dairy: 'glass-of-milk',
  egg: 'egg',
  gluten: 'bread',
  soy: 'pea-pod',
  tree_nuts: 'chestnut',
  peanuts: 'peanuts',
  sesame: 'bagel',
};

export function NeverSuggestScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, saveSettings } = useSettings();
  const { exclusions } = settings;

  function toggleExclusion(exclusion: Exclusion): void {
    saveSettings({
      exclusions: exclusions.includes(exclusion)
        ? exclusions.filter((other) => other !== exclusion)
        : [...exclusions, exclusion],
    });
  }

  return (
    <Screen header={<NavigationBar title={t('settings.exclusions.title')} />}>
      <Text color="textMuted">{t('settings.exclusions.introduction')}</Text>
      <Row isWrapping>
        {zExclusion.options.map((exclusion) => (
          <Chip
            key={exclusion}
            label={t(`common.exclusions.${exclusion}`)}
            illustration={ILLUSTRATIONS[exclusion]}
            isSelected={exclusions.includes(exclusion)}
            onPress={() => toggleExclusion(exclusion)}
          />
        ))}
      </Row>
      <Banner
        icon="reader-outline"
        title={t('settings.exclusions.labelsTitle')}
        message={t('settings.exclusions.labelsMessage')}
      />
      <HiddenSwapSection />
    </Screen>
  );
}
