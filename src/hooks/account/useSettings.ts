import type { User, UserUpdate } from '@/api/generated';
import { useSnackbar } from '@/components/ui';
import { useServices } from '@/services/context';

import { useErrorMessage } from '../useErrorMessage';
import { useCurrentUser } from './useCurrentUser';
import { useUpdateUser } from './useUpdateUser';

interface Settings {
  /** The user with the pending change applied, so that a control moves at once. */
  settings: User;
  isRegionDetected: boolean;
  /** Saves `update`. On failure the control moves back and a snackbar gives the reason. */
  saveSettings(update: UserUpdate, onSaved?: () => void): void;
}

export function useSettings(): Settings {
  const user = useCurrentUser();
  const { device } = useServices();
  const updateUser = useUpdateUser();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  return {
    settings: updateUser.isPending ? { ...user, ...updateUser.variables } : user,
    isRegionDetected: device.getLocale().region === user.region,
    saveSettings: (update, onSaved) =>
      updateUser.mutate(update, {
        onSuccess: onSaved,
        onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
      }),
  };
}
