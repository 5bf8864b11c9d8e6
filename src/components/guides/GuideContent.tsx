import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guide } from '@/api/generated';
import { Banner, Button, Card, Column, ImpactBars, SectionHeader, Text } from '@/components/ui';
import { groupBrandReports } from '@/domain/brandReports';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

import { ActionSection, WiderImpactSection } from './AdviceSections';
import { BrandSection } from './BrandSection';
import { CertificationSection } from './CertificationSection';
import { ComparisonSection } from './ComparisonSection';
import { GuideHero } from './GuideHero';
import { SeasonSection } from './SeasonSection';

/** The sections of a guide. Without brand evidence, the certifications come first. */
export function GuideContent({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const concernReports = groupBrandReports(guide.concernBrands);
  const positiveReports = groupBrandReports(guide.goodBrands);
  const hasEvidence = concernReports.length + positiveReports.length > 0;
  const certifications = <CertificationSection certifications={guide.certificationDetails} />;

  return (
    <>
      <GuideHero guide={guide} />
      {!hasEvidence && certifications}
      <SeasonSection months={guide.seasonMonths} region={guide.region} />
      <FootprintSection guide={guide} />
      <ActionSection actions={guide.actionDetails} />
      {guide.serving && (
        <ComparisonSection foods={guide.comparison} servingLabel={guide.serving.label} />
      )}
      <WiderImpactSection impacts={guide.widerImpacts} />
      {hasEvidence ? (
        <>
          {certifications}
          <BrandSection kind="concerns" reports={concernReports} />
          <BrandSection kind="positives" reports={positiveReports} />
        </>
      ) : (
        <>
          <SectionHeader title={t('guides.brands.title')} />
          <Banner tone="info" icon="document-text-outline" message={t('guides.brands.none')} />
        </>
      )}
      <Text variant="micro" color="textMuted" align="center">
        {t('guides.guide.generated', { date: formatDate(guide.createdAt) })}
        {hasEvidence && ` ${t('guides.brands.disclaimer')}`}
      </Text>
      <Button
        variant="text"
        size="medium"
        label={t('settings.method.title')}
        onPress={() => router.push('/how-we-estimate')}
      />
    </>
  );
}

function FootprintSection({ guide }: { guide: Guide }): ReactNode {
  const { t } = useTranslation();
  const { impacts, drivers, foodName, proxyName } = guide;
  if (impacts.length === 0 && !drivers) return null;
  return (
    <>
      <SectionHeader title={t('guides.footprint.title')} />
      <Card>
        <Column gap={spacing.md}>
          {drivers && <Text>{drivers}</Text>}
          {impacts.length > 0 && (
            <>
              <ImpactBars variant="stacked" impacts={impacts} />
              <Text variant="micro" color="textMuted">
                {proxyName
                  ? t('guides.footprint.proxyBasis', { name: proxyName })
                  : t('guides.footprint.basis', { name: foodName })}
              </Text>
            </>
          )}
        </Column>
      </Card>
    </>
  );
}
