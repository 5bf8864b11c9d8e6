import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { GuideCertification, GuideCertificationIcon } from '@/api/generated';
import {
  BottomSheet,
  Button,
  Card,
  ChipRow,
  IconTile,
  ListRow,
  RowGroup,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme';

const TILES: Record<GuideCertificationIcon, ComponentProps<typeof IconTile>> = {
  people: { icon: 'people-outline', tone: 'blue' },
  leaf: { icon: 'leaf-outline' },
  bird: { icon: 'sunny-outline', tone: 'yellow' },
  fish: { icon: 'fish-outline', tone: 'blue' },
  tree: { icon: 'earth-outline' },
  animal: { icon: 'paw-outline', tone: 'yellow' },
  water: { icon: 'water-outline', tone: 'blue' },
  recycle: { icon: 'sync-outline' },
  business: { icon: 'business-outline', tone: 'yellow' },
};

/** Three cards fill the row. With more, the next one shows at the edge as a hint to scroll. */
function useCardWidth(cardCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const visibleCount = Math.min(cardCount, (cardCount > 3 ? 3.15 : 3) / Math.max(1, fontScale));
  return (width - 2 * spacing.lg + spacing.sm) / visibleCount - spacing.sm;
}

export function CertificationSection({
  certifications,
}: {
  certifications: GuideCertification[];
}): ReactNode {
  const { t } = useTranslation();
  const [openCertification, setOpenCertification] = useState<GuideCertification | null>(null);
  const cardWidth = useCardWidth(certifications.length);
  if (certifications.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('guides.labels.title')} />
      <ChipRow>
        {certifications.map((certification) => (
          <Card
            key={certification.id}
            isPadded={false}
            accessibilityLabel={`${certification.name}, ${certification.tagline}`}
            style={[styles.card, { width: cardWidth }]}
            onPress={() => setOpenCertification(certification)}
          >
            <IconTile {...TILES[certification.icon]} />
            <Text variant="small" weight="semibold" align="center" style={styles.name}>
              {certification.name}
            </Text>
            <Text variant="micro" color="textMuted" align="center">
              {certification.tagline}
            </Text>
          </Card>
        ))}
      </ChipRow>
      {openCertification && (
        <CertificationSheet
          certification={openCertification}
          onClose={() => setOpenCertification(null)}
        />
      )}
    </>
  );
}

interface CertificationSheetProps {
  certification: GuideCertification;
  onClose: () => void;
}

function CertificationSheet({ certification, onClose }: CertificationSheetProps): ReactNode {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <BottomSheet
      title={certification.name}
      subtitle={certification.tagline}
      leading={<IconTile size={52} {...TILES[certification.icon]} />}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          trailingIcon="open-outline"
          label={t('guides.labels.website')}
          onPress={() => openUrl(certification.url)}
        />
      }
    >
      <RowGroup dividerInset={62}>
        <ListRow
          leading={<IconTile icon="checkmark" />}
          title={t('guides.labels.verifies')}
          subtitle={certification.verifies}
        />
        <ListRow
          leading={<IconTile icon="remove" tone="warning" />}
          title={t('guides.labels.doesNotVerify')}
          subtitle={certification.doesNotVerify}
        />
      </RowGroup>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingVertical: 14,
    paddingHorizontal: spacing.sm,
  },
  name: { marginTop: spacing.sm },
});
