import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { BottomSheet, Button, TextField } from '@/components/ui';

const barcodeFormSchema = z.object({
  barcode: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .pipe(z.string().regex(/^0*[1-9]\d{3,39}$/)),
});

interface BarcodeEntrySheetProps {
  onSubmit: (barcode: string) => void;
  onClose: () => void;
}

export function BarcodeEntrySheet({ onSubmit, onClose }: BarcodeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(barcodeFormSchema),
    defaultValues: { barcode: '' },
  });
  const submitForm = handleSubmit(({ barcode }) => {
    onClose();
    onSubmit(barcode);
  });
  return (
    <BottomSheet
      title={t('products.barcode.enter')}
      onClose={onClose}
      footer={<Button label={t('products.barcode.submit')} onPress={submitForm} />}
    >
      <Controller
        control={control}
        name="barcode"
        render={({ field, fieldState }) => (
          <TextField
            label={t('products.barcode.label')}
            icon="barcode-outline"
            hint={t('products.barcode.hint')}
            error={fieldState.error && t('products.barcode.invalid')}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
            inputMode="numeric"
            maxLength={48}
            autoFocus
          />
        )}
      />
    </BottomSheet>
  );
}
