import type { UseMutationResult } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, IconButton, useSnackbar } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { returnToRecipes } from './navigation';

interface DeleteButtonProps {
  subject: 'recipe' | 'photo';
  deletion: UseMutationResult<unknown, Error, void>;
}

/** Asks, deletes, and returns to the Recipes tab. */
export function DeleteButton({ subject, deletion }: DeleteButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  function runDeletion(): void {
    deletion.mutate(undefined, {
      onSuccess: returnToRecipes,
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
      onSettled: () => setIsConfirming(false),
    });
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        accessibilityLabel={t(`recipes.delete.${subject}.action`)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        isLoading={deletion.isPending}
        title={t(`recipes.delete.${subject}.title`)}
        message={t(`recipes.delete.${subject}.message`)}
        confirmLabel={t('common.actions.delete')}
        onConfirm={runDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
