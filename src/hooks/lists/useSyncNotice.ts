import { useTranslation } from 'react-i18next';

import type { Write } from '@/domain/lists/writes';
import type { SyncState } from '@/sync/state';

import { useErrorMessage } from '../useErrorMessage';
import { useListSync, useSyncState } from './useListSync';

/** Returns what the user typed or tapped, to name a write in a message. */
function getSubjectName(write: Write, { snapshots }: SyncState): string | undefined {
  if (write.type === 'addItem') {
    return write.item.text;
  }
  if ('name' in write) {
    return write.name;
  }
  const items = snapshots[write.listId]?.list.items;
  return 'itemId' in write ? items?.find((item) => item.id === write.itemId)?.name : undefined;
}

/** Returns a message about the writes that were refused or could not be stored, if any. */
export function useSyncNotice(): { message: string | undefined; clear: () => void } {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { store } = useListSync();
  // Later writes often fail because of the first, so the first one names the cause.
  const notice = useSyncState((state) => state.notices[0]);
  const rejectionCount = useSyncState(
    (state) => state.notices.filter(({ type }) => type === 'writeRejected').length,
  );
  const name = useSyncState((state) =>
    notice?.type === 'writeRejected' ? getSubjectName(notice.write, state) : undefined,
  );

  function getMessage(): string | undefined {
    if (notice?.type !== 'writeRejected') {
      return notice && t('errors.storageFailed');
    }
    const reason = getErrorMessage(notice.error);
    return name && rejectionCount === 1
      ? t('errors.namedChangeRejected', { name, reason })
      : t('errors.changeRejected', { count: rejectionCount, reason });
  }

  return { message: getMessage(), clear: () => store.setState({ notices: [] }) };
}
