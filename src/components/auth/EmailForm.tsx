import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, TextField } from '@/components/ui';
import { useSendSignInCode } from '@/hooks/account/useEmailSignIn';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

const formSchema = z.object({ email: z.string().trim().regex(z.regexes.unicodeEmail) });

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(({ email }) => {
    if (!sendCode.isPending) {
      sendCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    }
  });
  const requestError = sendCode.error ? getErrorMessage(sendCode.error) : undefined;

  return (
    <Column gap={spacing.md}>
      <Controller
        control={control}
        name="email"
        render={({ field: { value, onChange }, fieldState }) => (
          <TextField
            isLabelHidden
            icon="mail-outline"
            label={t('auth.email.label')}
            placeholder={t('auth.email.label')}
            value={value}
            error={fieldState.error ? t('auth.email.invalid') : requestError}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onChangeText={onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t('auth.email.submit')} isLoading={sendCode.isPending} onPress={submitForm} />
    </Column>
  );
}
