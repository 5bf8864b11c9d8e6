import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip, Illustration, Row } from '@/components/ui';
import type {
  BarcodeReading,
  CameraPermission,
  Scanner,
  ScannerPreviewProps,
} from '@/services/products/types';
import { spacing } from '@/theme';

/** Set this localStorage key to `denied` or `blocked` to preview those states. */
const PERMISSION_KEY = 'dev.cameraPermission';
/** A CustomEvent on `window` whose `detail` is a BarcodeReading. */
const BARCODE_EVENT = 'punnet:barcode';

/** Barcodes of server/dev/sample/products.tsv, and one that is not in it. */
const SAMPLES = [
  { label: 'Butter', illustration: 'butter', barcode: '2001000000012' },
  { label: 'Beef', illustration: 'cut-of-meat', barcode: '2001000000173' },
  { label: 'Unknown', illustration: 'basket', barcode: '2009999999997' },
];

function StandInPreview({ isTorchOn, onBarcode }: ScannerPreviewProps): ReactNode {
  useEffect(() => {
    const handleEvent = (event: Event): void =>
      onBarcode((event as CustomEvent<BarcodeReading>).detail);
    window.addEventListener(BARCODE_EVENT, handleEvent);
    return () => window.removeEventListener(BARCODE_EVENT, handleEvent);
  }, [onBarcode]);

  return (
    <View testID="scanner-stand-in" style={styles.preview}>
      <View style={{ opacity: isTorchOn ? 1 : 0.7 }}>
        <Illustration name="canned-food" size={110} />
      </View>
      <Row isWrapping justify="center" style={styles.samples}>
        {SAMPLES.map(({ label, illustration, barcode }) => (
          <Chip
            key={barcode}
            label={label}
            illustration={illustration}
            accessibilityLabel={`Simulate a scan: ${label}`}
            onPress={() => onBarcode({ barcode, symbology: 'ean13' })}
          />
        ))}
      </Row>
    </View>
  );
}

export const scannerStandIn: Scanner = {
  getPermission: async () =>
    (localStorage.getItem(PERMISSION_KEY) as CameraPermission | null) ?? 'undetermined',
  requestPermission: async () => {
    localStorage.setItem(PERMISSION_KEY, 'granted');
    return 'granted';
  },
  Preview: StandInPreview,
};

const styles = StyleSheet.create({
  preview: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  samples: { position: 'absolute', top: spacing.md, left: 0, right: 0 },
});
