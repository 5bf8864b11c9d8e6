import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, HeroBackground, IconButton, Row, Text } from '@/components/ui';
import { useServices } from '@/services/context';
import type { BarcodeReading } from '@/services/products/types';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Viewfinder } from '../Viewfinder';

interface CameraPaneProps {
  isActive: boolean;
  status: ReactNode;
  onBarcode: (reading: BarcodeReading) => void;
  onError: () => void;
  onEnterBarcode: () => void;
  onSearch: () => void;
}

export function CameraPane({
  isActive,
  status,
  onBarcode,
  onError,
  onEnterBarcode,
  onSearch,
}: CameraPaneProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { Preview } = useServices().products.scanner;
  const [isTorchOn, setIsTorchOn] = useState(false);
  return (
    <Column
      isFlexible
      gap={spacing.md}
      style={[styles.pane, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.viewport}>
        <HeroBackground radius={radii.sheet} />
        {isActive && <Preview isTorchOn={isTorchOn} onBarcode={onBarcode} onError={onError} />}
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
          <Viewfinder width={264} height={168} color="highlight" />
          <View style={styles.scanLine} />
        </View>
        <Row justify="space-between" style={styles.controls}>
          <Text variant="small" weight="medium" color="onHero" style={styles.hint}>
            {t('products.scanner.hint')}
          </Text>
          <IconButton
            variant={isTorchOn ? 'highlight' : 'outlined'}
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            accessibilityLabel={t(`products.scanner.${isTorchOn ? 'torchOff' : 'torchOn'}`)}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </Row>
      </View>
      {status}
      <Row align="stretch">
        <Button
          variant="secondary"
          icon="keypad-outline"
          label={t('products.barcode.enter')}
          onPress={onEnterBarcode}
          style={styles.button}
        />
        <Button
          variant="secondary"
          icon="search-outline"
          label={t('products.scanner.search')}
          onPress={onSearch}
          style={styles.button}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pane: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  viewport: { flex: 1, overflow: 'hidden', borderRadius: radii.sheet },
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  scanLine: {
    position: 'absolute',
    width: 220,
    height: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  controls: { position: 'absolute', left: spacing.md, right: spacing.md, bottom: spacing.md },
  hint: {
    flexShrink: 1,
    overflow: 'hidden',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.heroEnd,
  },
  button: { flex: 1 },
}));
