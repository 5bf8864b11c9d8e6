import { router } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { NavigationBar, Screen, useSnackbar } from '@/components/ui';
import { useAddProductToList } from '@/hooks/products/useAddProductToList';
import { useBarcodeLookup } from '@/hooks/products/useBarcodeLookup';
import { useCameraPermission } from '@/hooks/products/useCameraPermission';
import { useRecordSearchResult } from '@/hooks/products/useScanRecorder';

import { openProduct } from '../navigation';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { CameraPane } from './CameraPane';
import { LookupStatus } from './LookupStatus';
import { CameraErrorNotice, NotFoundNotice, PermissionNotice } from './ScannerNotices';
import { SearchPane } from './SearchPane';

interface ScanScreenProps {
  /** Adds each product to this list, and keeps scanning, instead of opening the product. */
  listId?: string;
  /** Opens on "Product not found" for a barcode that was scanned earlier. */
  unknownBarcode?: string;
  /** False while another screen covers this one, which releases the camera. */
  isFocused: boolean;
}

export function ScanScreen({ listId, unknownBarcode, isFocused }: ScanScreenProps): ReactNode {
  const { t } = useTranslation();
  const { permission, requestPermission } = useCameraPermission();
  const lookup = useBarcodeLookup(listId, unknownBarcode);
  const selectSearchResult = useSelectSearchResult(listId);
  const [pane, setPane] = useState<'camera' | 'search' | 'cameraError'>('camera');
  const [isTypingBarcode, setIsTypingBarcode] = useState(false);
  const { state } = lookup;
  const productIdToOpen = state.status === 'found' && !listId ? state.product.id : undefined;

  useEffect(() => {
    if (productIdToOpen) {
      router.replace({ pathname: '/product/[id]', params: { id: productIdToOpen } });
    }
  }, [productIdToOpen]);

  function showCamera(): void {
    lookup.reset();
    setPane('camera');
  }

  /** Returns what keeps the camera from showing, if anything does. */
  function renderNotice(): ReactNode {
    if (state.status === 'notFound') {
      return <NotFoundNotice barcode={state.barcode} onScanAgain={showCamera} />;
    }
    if (permission && permission !== 'granted') {
      return <PermissionNotice permission={permission} onRequest={requestPermission} />;
    }
    return pane === 'cameraError' && <CameraErrorNotice onRetry={showCamera} />;
  }

  const notice = renderNotice();
  const status = <LookupStatus state={state} hasList={Boolean(listId)} onRetry={lookup.retry} />;
  const title = listId ? t('products.scanner.listTitle') : t('products.scanner.title');
  return (
    <Screen header={<NavigationBar backIcon="close" title={title} />} isScrollable={false}>
      {notice || pane === 'search' ? (
        <SearchPane
          key={state.status === 'notFound' ? state.barcode : undefined}
          notice={notice}
          status={status}
          onSelect={selectSearchResult}
          onEnterBarcode={() => setIsTypingBarcode(true)}
          onShowCamera={notice ? undefined : showCamera}
        />
      ) : (
        <CameraPane
          isActive={isFocused && permission === 'granted'}
          status={status}
          onBarcode={(reading) => !isTypingBarcode && lookup.handleCameraReading(reading)}
          onError={() => setPane('cameraError')}
          onEnterBarcode={() => setIsTypingBarcode(true)}
          onSearch={() => setPane('search')}
        />
      )}
      {isTypingBarcode && (
        <BarcodeEntrySheet
          onSubmit={lookup.lookUpTypedBarcode}
          onClose={() => setIsTypingBarcode(false)}
        />
      )}
    </Screen>
  );
}

function useSelectSearchResult(listId: string | undefined): (product: ProductSummary) => void {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const recordSearchResult = useRecordSearchResult();
  const addProductToList = useAddProductToList();
  return (product) => {
    recordSearchResult(product.id);
    if (!listId) return openProduct(product.id);
    addProductToList(listId, product);
    showSnackbar({ message: t('products.scanner.productAdded', { product: product.name }) });
    router.dismissTo({ pathname: '/list/[id]', params: { id: listId } });
  };
}
