import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader, Text } from '@/components/ui';
import { useSettings } from '@/hooks/account/useSettings';
import { useRegionName } from '@/hooks/useRegionName';
import { useThemePreference } from '@/hooks/useThemePreference';

import { ChoiceRow, SettingsGroup, SettingsRow } from './SettingsRow';

export function PreferenceSection(): ReactNode {
  const { t } = useTranslation();
  const { settings, isRegionDetected, saveSettings } = useSettings();
  const { themePreference, setThemePreference } = useThemePreference();
  const regionName = useRegionName(settings.region);
  const exclusionNames = settings.exclusions.map((name) => t(`common.exclusions.${name}`));
  return (
    <>
      <SectionHeader variant="label" title={t('settings.preferences')} />
      <SettingsGroup>
        <SettingsRow
          hasChevron
          icon="location-outline"
          title={t('settings.region.title')}
          subtitle={isRegionDetected ? t('settings.region.detected') : undefined}
          trailing={
            <Text color="textMuted" align="right" style={{ maxWidth: '40%' }}>
              {regionName}
            </Text>
          }
          onPress={() => router.push('/settings/region')}
        />
        <ChoiceRow
          icon="scale-outline"
          title={t('settings.units.title')}
          options={[
            { value: 'metric', label: t('settings.units.metric') },
            { value: 'imperial', label: t('settings.units.imperial') },
          ]}
          value={settings.units}
          onChange={(units) => saveSettings({ units })}
        />
        <ChoiceRow
          icon="language-outline"
          title={t('settings.language')}
          options={[
            { value: 'en', label: 'English' },
            { value: 'fr', label: 'Français' },
          ]}
          value={settings.language}
          onChange={(language) => saveSettings({ language })}
        />
        <ChoiceRow
          icon="contrast-outline"
          title={t('settings.theme.title')}
          options={[
            { value: 'system', label: t('settings.theme.system') },
            { value: 'light', label: t('settings.theme.light') },
            { value: 'dark', label: t('settings.theme.dark') },
          ]}
          value={themePreference}
          onChange={setThemePreference}
        />
        <SettingsRow
          hasChevron
          icon="ban-outline"
          title={t('settings.exclusions.title')}
          subtitle={exclusionNames.join(', ') || t('settings.exclusions.none')}
          onPress={() => router.push('/settings/never-suggest')}
        />
      </SettingsGroup>
    </>
  );
}
