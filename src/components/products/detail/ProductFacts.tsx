import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Row, SectionHeader, SourceChip, Tag, Text } from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

const OPEN_FOOD_FACTS_URL = 'https://world.openfoodfacts.org';
const ODBL_URL = 'https://opendatacommons.org/licenses/odbl/1-0/';

export function Certifications({ names }: { names: string[] }): ReactNode {
  const { t } = useTranslation();
  if (names.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('products.detail.certifications')} />
      <Card>
        <Column gap={spacing.md}>
          <Row isWrapping>
            {names.map((name) => (
              <Tag key={name} tone="brand" icon="ribbon-outline" label={name} />
            ))}
          </Row>
          <Text variant="small" color="textMuted">
            {t('products.detail.certificationsNote')}
          </Text>
        </Column>
      </Card>
    </>
  );
}

/** The Open Database License requires this attribution wherever a branded product is shown in full. */
export function Credits({ isBranded }: { isBranded: boolean }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <Column gap={spacing.sm} align="center">
      <Button
        variant="text"
        size="medium"
        icon="information-circle-outline"
        label={t('products.detail.howWeEstimate')}
        onPress={() => router.push('/how-we-estimate')}
      />
      {isBranded && (
        <>
          <Text variant="micro" color="textMuted" align="center">
            {t('products.detail.attribution')}
          </Text>
          <Row isWrapping justify="center">
            <SourceChip title="Open Food Facts" onPress={() => openUrl(OPEN_FOOD_FACTS_URL)} />
            <SourceChip title={t('products.detail.licence')} onPress={() => openUrl(ODBL_URL)} />
          </Row>
        </>
      )}
    </Column>
  );
}
