import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  GradeScale,
  Logo,
  NavigationBar,
  OfflineBanner,
  Row,
  Screen,
  SectionHeader,
  Text,
} from '@/components/ui';
import { spacing } from '@/theme';

import { AccountSection } from './AccountSection';
import { PreferenceSection } from './PreferenceSection';
import { ProfileCard } from './ProfileCard';
import { SettingsGroup, SettingsRow } from './SettingsRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationBar title={t('common.settings')} />}>
      <OfflineBanner message={t('settings.offline')} />
      <ProfileCard />
      <PreferenceSection />

      <SectionHeader variant="label" title={t('settings.about.title')} />
      <Card>
        <Column gap={spacing.md}>
          <GradeScale />
          <Text variant="small" color="textMuted">
            {t('settings.about.scale')}
          </Text>
        </Column>
      </Card>
      <SettingsGroup>
        <SettingsRow
          hasChevron
          icon="calculator-outline"
          title={t('settings.method.title')}
          onPress={() => router.push('/how-we-estimate')}
        />
        <SettingsRow
          hasChevron
          icon="ribbon-outline"
          title={t('settings.credits.title')}
          onPress={() => router.push('/settings/credits')}
        />
      </SettingsGroup>

      <AccountSection />
      <Row justify="center" style={{ paddingTop: spacing.sm }}>
        <Logo size={18} />
        <Text variant="micro" color="textMuted">
          {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
        </Text>
      </Row>
    </Screen>
  );
}
