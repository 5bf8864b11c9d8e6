import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, ErrorState } from '@/components/ui';
import { useUpdateUser } from '@/hooks/account/useUpdateUser';
import { spacing } from '@/theme';

import { DisplayNameField, displayNameSchema } from './DisplayNameField';

const formSchema = z.object({ displayName: displayNameSchema });

export function DisplayNameForm(): ReactNode {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });
  const submitForm = handleSubmit((values) => updateUser.mutate(values));

  return (
    <Column gap={spacing.lg}>
      <Controller
        control={control}
        name="displayName"
        render={({ field: { value, onChange }, fieldState }) => (
          <DisplayNameField
            value={value}
            isInvalid={fieldState.invalid}
            onChange={onChange}
            onSubmit={submitForm}
          />
        )}
      />
      {updateUser.error && <ErrorState isCompact error={updateUser.error} />}
      <Button
        label={t('sharing.name.submit')}
        isLoading={updateUser.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
