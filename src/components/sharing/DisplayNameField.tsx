import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { TextField } from '@/components/ui';

const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH);

interface DisplayNameFieldProps {
  value: string;
  isInvalid: boolean;
  onChange: (value: string) => void;
  onSubmit: () => void;
}

export function DisplayNameField({
  value,
  isInvalid,
  onChange,
  onSubmit,
}: DisplayNameFieldProps): ReactNode {
  const { t } = useTranslation();
  const error = value.trim()
    ? t('sharing.name.tooLong', { max: MAX_DISPLAY_NAME_LENGTH })
    : t('sharing.name.required');
  return (
    <TextField
      icon="person-outline"
      label={t('sharing.name.label')}
      placeholder={t('sharing.name.placeholder')}
      hint={t('sharing.name.hint')}
      error={isInvalid ? error : undefined}
      value={value}
      autoComplete="given-name"
      autoCapitalize="words"
      enterKeyHint="done"
      onChangeText={onChange}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
