import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideAction, GuideActionIcon, WiderImpact, WiderImpactKind } from '@/api/generated';
import { IconTile, ListRow, RowGroup, SectionHeader } from '@/components/ui';

type Icon = ComponentProps<typeof IconTile>['icon'];

const DIVIDER_INSET = 62;

const ACTION_ICONS: Record<GuideActionIcon, Icon> = {
  leaf: 'leaf-outline',
  label: 'pricetag-outline',
  swap: 'swap-horizontal-outline',
  portion: 'pie-chart-outline',
  store: 'cube-outline',
  freeze: 'snow-outline',
  cook: 'flame-outline',
  water: 'water-outline',
  recycle: 'sync-outline',
  season: 'calendar-outline',
  read: 'reader-outline',
};

const IMPACT_ICONS: Record<WiderImpactKind, Icon> = {
  deforestation: 'earth-outline',
  water: 'water-outline',
  overfishing: 'fish-outline',
  labour: 'people-outline',
  animal_welfare: 'paw-outline',
  biodiversity: 'flower-outline',
  pollution: 'flask-outline',
  waste: 'trash-bin-outline',
  soil: 'layers-outline',
};

export function ActionSection({ actions }: { actions: GuideAction[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('guides.actions')} />
      <RowGroup dividerInset={DIVIDER_INSET}>
        {actions.map(({ icon, title, detail }) => (
          <ListRow
            key={title}
            leading={<IconTile icon={ACTION_ICONS[icon]} />}
            title={title}
            subtitle={detail}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function WiderImpactSection({ impacts }: { impacts: WiderImpact[] }): ReactNode {
  const { t } = useTranslation();
  if (impacts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('guides.widerImpacts')} />
      <RowGroup dividerInset={DIVIDER_INSET}>
        {impacts.map(({ kind, title, detail }) => (
          <ListRow
            key={title}
            leading={<IconTile tone="blue" icon={IMPACT_ICONS[kind]} />}
            title={title}
            subtitle={detail}
          />
        ))}
      </RowGroup>
    </>
  );
}
