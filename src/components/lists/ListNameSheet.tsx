import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, TextField } from '@/components/ui';
import { listNameFormSchema } from '@/domain/lists/forms';
import { useValidationMessage } from '@/hooks/listDetail/useValidationMessage';

import { FormSheet } from './FormSheet';

const NAME_IDEAS = [
  { key: 'weekly', illustration: 'basket' },
  { key: 'market', illustration: 'carrot' },
  { key: 'party', illustration: 'taco' },
] as const;

interface ListNameSheetProps {
  /** The name of the list to rename. Without it, the sheet names a new list. */
  currentName?: string;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function ListNameSheet({
  currentName = '',
  onSubmit,
  onClose,
}: ListNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const getValidationMessage = useValidationMessage();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(listNameFormSchema),
    defaultValues: { name: currentName },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const submitName = (): void => void handleSubmit(({ name }) => onSubmit(name))();
  const isNew = currentName === '';

  return (
    <FormSheet
      title={t(isNew ? 'lists.newList' : 'lists.name.renameTitle')}
      submitLabel={t(isNew ? 'lists.name.create' : 'common.actions.save')}
      isDirty={fieldState.isDirty}
      onSubmit={submitName}
      onClose={onClose}
    >
      <TextField
        autoFocus
        label={t('lists.name.label')}
        placeholder={t('lists.name.placeholder')}
        value={field.value}
        onChangeText={field.onChange}
        error={getValidationMessage(fieldState.error?.message)}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      {isNew && (
        <ChipRow>
          {NAME_IDEAS.map(({ key, illustration }) => {
            const name = t(`lists.name.ideas.${key}`);
            return (
              <Chip
                key={key}
                label={name}
                illustration={illustration}
                onPress={() => field.onChange(name)}
              />
            );
          })}
        </ChipRow>
      )}
    </FormSheet>
  );
}
