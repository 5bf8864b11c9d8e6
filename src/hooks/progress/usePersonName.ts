import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../account/useCurrentUser';

/** Returns a function that names a buyer or member: "You", their name, or a deleted account. */
export function usePersonName(): (userId: string | null, displayName: string | null) => string {
  const { t } = useTranslation();
  const currentUserId = useCurrentUser().id;
  return (userId, displayName) => {
    if (userId === null) return t('progress.people.deleted');
    if (userId === currentUserId) return t('progress.people.you');
    return displayName ?? t('progress.people.unnamed');
  };
}
