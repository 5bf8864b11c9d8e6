import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  ErrorState,
  FoodTile,
  ListRow,
  RowGroup,
  SkeletonRows,
} from '@/components/ui';
import { useLists } from '@/hooks/lists/useLists';
import { useListWrites } from '@/hooks/lists/useListWrites';

import { ListNameSheet } from './ListNameSheet';

interface ListPickerSheetProps {
  isOpen?: boolean;
  title?: string;
  /** Receives the chosen or newly created list. The caller closes the sheet. */
  onSelect: (list: { id: string; name: string; itemCount: number }) => void;
  onClose: () => void;
}

export function ListPickerSheet({
  isOpen = true,
  ...pickerProps
}: ListPickerSheetProps): ReactNode {
  return isOpen ? <ListPicker {...pickerProps} /> : null;
}

function ListPicker({ title, onSelect, onClose }: ListPickerSheetProps): ReactNode {
  const { t } = useTranslation();
  const { lists, status, error, refresh } = useLists({ isPolling: true });
  const { createList } = useListWrites();
  const [isCreating, setIsCreating] = useState(false);

  if (isCreating) {
    const selectNewList = (name: string): void => {
      setIsCreating(false);
      onSelect({ id: createList(name), name, itemCount: 0 });
    };
    return <ListNameSheet onSubmit={selectNewList} onClose={() => setIsCreating(false)} />;
  }
  return (
    <BottomSheet
      title={title ?? t('lists.picker.listTitle')}
      subtitle={status === 'ready' && lists.length === 0 ? t('lists.empty.title') : undefined}
      onClose={onClose}
      footer={
        <Button
          variant={lists.length > 0 ? 'tonal' : 'primary'}
          icon="add"
          label={t('lists.newList')}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      {status === 'loading' && <SkeletonRows count={2} />}
      {status === 'error' && <ErrorState isCompact error={error} onRetry={refresh} />}
      <RowGroup>
        {lists.map(({ id, name, itemCount, illustrations }) => (
          <ListRow
            key={id}
            hasChevron
            leading={<FoodTile illustration={illustrations[0]} />}
            title={name}
            subtitle={
              itemCount > 0 ? t('lists.itemCount', { count: itemCount }) : t('lists.noItems')
            }
            onPress={() => onSelect({ id, name, itemCount })}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
