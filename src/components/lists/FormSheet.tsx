import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ConfirmDialog } from '@/components/ui';

interface FormSheetProps {
  title: string;
  submitLabel: string;
  /** Closing a dirty form asks first. */
  isDirty: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A sheet with a submit button. The caller holds the form's values, which outlive the sheet. */
export function FormSheet({
  title,
  submitLabel,
  isDirty,
  onSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  if (isConfirming) {
    return (
      <ConfirmDialog
        title={t('lists.discard.title')}
        message={t('lists.discard.message')}
        confirmLabel={t('lists.discard.confirm')}
        cancelLabel={t('lists.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    );
  }
  return (
    <BottomSheet
      title={title}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    >
      {children}
    </BottomSheet>
  );
}
