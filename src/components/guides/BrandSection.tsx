import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Card,
  Column,
  IconTile,
  PressableScale,
  Row,
  RowGroup,
  SectionHeader,
  SourceChip,
  Text,
} from '@/components/ui';
import type { BrandReport } from '@/domain/brandReports';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

const COLLAPSED_REPORT_COUNT = 3;

const TILES = {
  concerns: { icon: 'flag-outline', tone: 'warning' },
  positives: { icon: 'leaf-outline', tone: 'brand' },
} as const;

type Kind = keyof typeof TILES;

export function BrandSection({ kind, reports }: { kind: Kind; reports: BrandReport[] }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const hiddenCount = reports.length - visibleReports.length;
  return (
    <>
      <SectionHeader title={t(`guides.brands.${kind}.title`)} />
      {reports.length === 0 ? (
        <Card>
          <Text variant="small" color="textMuted">
            {t(`guides.brands.${kind}.none`)}
          </Text>
        </Card>
      ) : (
        <RowGroup dividerInset={62}>
          {visibleReports.map((report) => (
            <ReportRow key={report.url} kind={kind} report={report} />
          ))}
        </RowGroup>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="tonal"
          size="medium"
          trailingIcon="chevron-down"
          label={t('guides.brands.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

function ReportRow({ kind, report }: { kind: Kind; report: BrandReport }): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleFindings = isExpanded ? report.findings : report.findings.slice(0, 1);
  const hiddenCount = report.findings.length - visibleFindings.length;
  return (
    <Row testID="brand-report" gap={spacing.md} align="flex-start" style={styles.row}>
      <IconTile {...TILES[kind]} />
      <Column isFlexible gap={6}>
        <Text weight="semibold">{report.brands.join(', ')}</Text>
        {visibleFindings.map((finding) => (
          <Text key={finding} variant="small" color="textMuted">
            {finding}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <PressableScale hitSlop={13} onPress={() => setIsExpanded(true)}>
            <Text variant="small" weight="semibold" color="buttonFill">
              {t('guides.brands.showFindings', { count: hiddenCount })}
            </Text>
          </PressableScale>
        )}
        <Row isWrapping style={styles.sources}>
          {report.sources.map(({ publisher, url }) => (
            <SourceChip key={url} title={publisher} onPress={() => openUrl(url)} />
          ))}
          <Text variant="micro" weight="semibold" color="textMuted">
            {report.year ?? t('guides.brands.undated')}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { padding: 14 },
  sources: { marginTop: 2 },
});
