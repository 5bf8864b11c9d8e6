import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  GradeScale,
  HeroCard,
  IconTile,
  Illustration,
  NavigationBar,
  Row,
  Screen,
  SectionHeader,
  SourceChip,
  Text,
} from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

import { AGRIBALYSE_URL } from './credits';
import { SettingsGroup, SettingsRow } from './SettingsRow';

type Icon = ComponentProps<typeof IconTile>['icon'];

const STAGE_ICONS = {
  ingredients: 'leaf-outline',
  manufacturing: 'construct-outline',
  packaging: 'cube-outline',
  sourcing: 'boat-outline',
} as const satisfies Record<string, Icon>;

const LIMIT_ICONS = {
  averages: 'stats-chart-outline',
  home: 'home-outline',
  proxies: 'git-compare-outline',
  amounts: 'scale-outline',
  unknown: 'help-circle-outline',
  carbon: 'earth-outline',
} as const satisfies Record<string, Icon>;

function listEntries<Key extends string>(icons: Record<Key, Icon>): [Key, Icon][] {
  return Object.entries(icons) as [Key, Icon][];
}

export function MethodScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<NavigationBar title={t('settings.method.title')} />}>
      <HeroCard>
        <Row gap={spacing.md}>
          <Column isFlexible gap={spacing.sm}>
            <Text variant="heading" color="onHero">
              {t('settings.method.formula')}
            </Text>
            <Text variant="small" color="onHeroMuted">
              {t('settings.method.introduction')}
            </Text>
          </Column>
          <Illustration name="seedling" size={72} />
        </Row>
      </HeroCard>

      <SectionHeader title={t('settings.method.sourceTitle')} />
      <Card>
        <Column gap={spacing.md} align="flex-start">
          <Text>{t('settings.method.source')}</Text>
          <Text variant="small" color="textMuted">
            {t('settings.credits.entries.agribalyse.notice')}
          </Text>
          <SourceChip title="AGRIBALYSE" onPress={() => openUrl(AGRIBALYSE_URL)} />
        </Column>
      </Card>

      <SectionHeader title={t('settings.method.stagesTitle')} />
      <SettingsGroup>
        {listEntries(STAGE_ICONS).map(([stage, icon]) => (
          <SettingsRow
            key={stage}
            icon={icon}
            title={t(`common.impacts.${stage}`)}
            subtitle={t(`settings.method.stages.${stage}`)}
          />
        ))}
      </SettingsGroup>

      <SectionHeader title={t('common.ecoScore')} />
      <Card>
        <Column gap={spacing.md}>
          <GradeScale />
          <Text>{t('settings.method.score')}</Text>
          <Text>{t('settings.method.swaps')}</Text>
          <Text variant="small" color="textMuted">
            {t('settings.method.driving')}
          </Text>
        </Column>
      </Card>

      <SectionHeader title={t('settings.method.limitsTitle')} />
      <SettingsGroup>
        {listEntries(LIMIT_ICONS).map(([limit, icon]) => (
          <SettingsRow
            key={limit}
            icon={icon}
            title={t(`settings.method.limits.${limit}.title`)}
            subtitle={t(`settings.method.limits.${limit}.detail`)}
          />
        ))}
      </SettingsGroup>
    </Screen>
  );
}
