import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, Column, IconButton, TextField, useSnackbar } from '@/components/ui';
import { findInviteCode } from '@/domain/inviteCode';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useJoinList } from '@/hooks/lists/useSharing';
import { useClipboard } from '@/hooks/useClipboard';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { spacing } from '@/theme';

import { DisplayNameField, displayNameSchema } from './DisplayNameField';

/** Longer text was pasted rather than typed, and is reduced to the code that it holds. */
const MAX_TYPED_CODE_LENGTH = 16;

const formSchema = z.object({
  code: z.string().transform(findInviteCode).pipe(z.string()),
  displayName: displayNameSchema.optional(),
});

function reducePastedInvite(text: string): string {
  return text.length > MAX_TYPED_CODE_LENGTH ? (findInviteCode(text) ?? text) : text;
}

interface JoinFormProps {
  initialCode?: string;
  onJoined: (listId: string) => void;
}

export function JoinForm({ initialCode = '', onJoined }: JoinFormProps): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const clipboard = useClipboard();
  const { showSnackbar } = useSnackbar();
  const joinList = useJoinList();
  const hasDisplayName = useCurrentUser().displayName !== '';
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: initialCode, displayName: hasDisplayName ? undefined : '' },
  });

  const submitForm = handleSubmit((values) => {
    if (!joinList.isPending) {
      joinList.mutate(values, {
        onSuccess: (list) => {
          showSnackbar({ message: t('sharing.join.joined', { listName: list.name }) });
          onJoined(list.id);
        },
      });
    }
  });
  const requestError = joinList.error ? getErrorMessage(joinList.error) : undefined;

  return (
    <Column gap={spacing.lg}>
      <Controller
        control={control}
        name="code"
        render={({ field: { value, onChange }, fieldState }) => {
          const changeCode = (text: string) => {
            onChange(reducePastedInvite(text));
            if (joinList.isError) joinList.reset();
          };
          return (
            <TextField
              icon="ticket-outline"
              label={t('sharing.invite.label')}
              placeholder={t('sharing.join.placeholder')}
              value={value}
              error={fieldState.invalid ? t('sharing.join.invalid') : requestError}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              trailing={
                <IconButton
                  variant="plain"
                  icon="clipboard-outline"
                  accessibilityLabel={t('sharing.join.paste')}
                  onPress={async () => changeCode((await clipboard.getText()) || value)}
                />
              }
              onChangeText={changeCode}
              onSubmitEditing={() => submitForm()}
            />
          );
        }}
      />
      {!hasDisplayName && (
        <Controller
          control={control}
          name="displayName"
          render={({ field: { value = '', onChange }, fieldState }) => (
            <DisplayNameField
              value={value}
              isInvalid={fieldState.invalid}
              onChange={onChange}
              onSubmit={submitForm}
            />
          )}
        />
      )}
      <Button
        label={t('sharing.join.submit')}
        isLoading={joinList.isPending}
        onPress={submitForm}
      />
    </Column>
  );
}
