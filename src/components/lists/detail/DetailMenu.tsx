import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '@/components/ui';
import type { ListView } from '@/domain/lists/views';
import { useShareAsText } from '@/hooks/listDetail/useShareAsText';

import { ListMenu } from '../ListMenu';
import { AisleOrderSheet } from './AisleOrderSheet';

interface DetailMenuProps {
  list: ListView;
  onClose: () => void;
  onRemoved: () => void;
}

export function DetailMenu({ list, onClose, onRemoved }: DetailMenuProps): ReactNode {
  const { t } = useTranslation();
  const shareAsText = useShareAsText(list);
  const [isOrderingAisles, setIsOrderingAisles] = useState(false);
  if (isOrderingAisles) return <AisleOrderSheet list={list} onClose={onClose} />;

  return (
    <ListMenu list={list} onClose={onClose} onRemoved={onRemoved}>
      {list.items.some((item) => !item.purchased) && (
        <ListRow
          leading={<IconTile icon="chatbubble-outline" />}
          title={t('lists.menu.sendText')}
          subtitle={t('lists.menu.sendTextDetail')}
          onPress={() => {
            onClose();
            void shareAsText();
          }}
        />
      )}
      {new Set(list.items.map((item) => item.aisle)).size > 1 && (
        <ListRow
          leading={<IconTile icon="swap-vertical" />}
          title={t('lists.menu.aisleOrder')}
          subtitle={t('lists.menu.aisleOrderDetail')}
          onPress={() => setIsOrderingAisles(true)}
        />
      )}
      <ListRow
        leading={<IconTile icon="information-circle-outline" />}
        title={t('lists.menu.method')}
        onPress={() => {
          onClose();
          router.push('/how-we-estimate');
        }}
      />
    </ListMenu>
  );
}
