import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, NavigationBar, Row, Screen, SourceChip, Text } from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

import { CREDITS, MIT_NOTICE } from './credits';

export function CreditsScreen(): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Screen header={<NavigationBar title={t('settings.credits.title')} />}>
      {CREDITS.map(({ id, links }) => (
        <Card key={id}>
          <Column gap={spacing.sm}>
            <Text role="heading" variant="subheading">
              {t(`settings.credits.entries.${id}.title`)}
            </Text>
            <Text variant="small" color="textMuted">
              {t(`settings.credits.entries.${id}.notice`)}
            </Text>
            {id === 'illustrations' && (
              <Text variant="micro" color="textMuted">
                {MIT_NOTICE}
              </Text>
            )}
            {links.length > 0 && (
              <Row isWrapping>
                {links.map(({ title, url }) => (
                  <SourceChip key={url} title={title} onPress={() => openUrl(url)} />
                ))}
              </Row>
            )}
          </Column>
        </Card>
      ))}
    </Screen>
  );
}
