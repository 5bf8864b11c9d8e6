import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api/generated';
import { Button, Column, Divider } from '@/components/ui';
import { spacing } from '@/theme';

import { ProductSearch, SearchSuggestions } from '../ProductSearch';

interface SearchPaneProps {
  /** Explains why the camera is not shown. Absent if the user chose to search. */
  notice: ReactNode;
  status: ReactNode;
  onSelect: (product: ProductSummary) => void;
  onEnterBarcode: () => void;
  onShowCamera?: () => void;
}

export function SearchPane({
  notice,
  status,
  onSelect,
  onEnterBarcode,
  onShowCamera,
}: SearchPaneProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const footer = (
    <Column gap={spacing.sm}>
      <SearchSuggestions onSelect={setText} />
      <Button
        variant="text"
        size="medium"
        icon="keypad-outline"
        label={t('products.barcode.enter')}
        onPress={onEnterBarcode}
      />
      {onShowCamera && (
        <Button
          variant="text"
          size="medium"
          icon="barcode-outline"
          label={t('products.scanner.backToCamera')}
          onPress={onShowCamera}
        />
      )}
    </Column>
  );
  const aboveField = (
    <>
      {status}
      {notice}
      {notice ? <Divider label={t('products.scanner.orLookUp')} /> : null}
    </>
  );
  return (
    <ProductSearch
      text={text}
      onChangeText={setText}
      onSelect={onSelect}
      autoFocus={!notice}
      idle={{ aboveField, footer }}
    />
  );
}
