import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { InstacartOffer } from '@/api/generated';
import {
  BottomSheet,
  Button,
  Card,
  CheckMark,
  ErrorState,
  GradeBadge,
  ListRow,
  Row,
  RowGroup,
  SearchField,
  SkeletonRows,
  Stepper,
  Text,
} from '@/components/ui';
import type { OrderLine } from '@/domain/instacartOrder';
import { useInstacartOffers } from '@/hooks/instacart/useInstacart';
import { spacing } from '@/theme';

import { OfferDetails } from './OfferDetails';

const MAX_SEARCH_LENGTH = 100;

interface MatchSheetProps {
  listId: string;
  line: OrderLine;
  currency: string;
  onChange: (offer: InstacartOffer | null) => void;
  onClose: () => void;
}

/** Changes one line: its product, its number of packages, or sending it by name. */
export function MatchSheet({ onClose, ...props }: MatchSheetProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const { line, onChange } = props;
  const { offer } = line;
  return (
    <BottomSheet
      isFullHeight
      title={line.itemName}
      subtitle={t('instacart.sheet.subtitle')}
      onClose={onClose}
      footer={
        <>
          {offer && (
            <Row justify="space-between" style={{ paddingBottom: spacing.sm }}>
              <Text weight="semibold">{t('instacart.sheet.packages')}</Text>
              <Stepper
                accessibilityLabel={t('instacart.sheet.packages')}
                value={offer.packageCount}
                onChange={(packageCount) => onChange({ ...offer, packageCount })}
              />
            </Row>
          )}
          <Button label={t('common.actions.done')} onPress={onClose} />
        </>
      }
    >
      <SearchField
        label={t('instacart.sheet.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
      />
      <OfferList searchText={searchText} {...props} />
      <RowGroup>
        <ListRow
          leading={<CheckMark isChecked={!offer} />}
          isSelected={!offer}
          title={t('instacart.sheet.byName')}
          subtitle={t('instacart.sheet.byNameHint')}
          onPress={() => onChange(null)}
        />
      </RowGroup>
    </BottomSheet>
  );
}

function OfferList({
  listId,
  line,
  currency,
  searchText,
  onChange,
}: Omit<MatchSheetProps, 'onClose'> & { searchText: string }): ReactNode {
  const { t } = useTranslation();
  const { data, error, refetch } = useInstacartOffers(listId, line.itemId, searchText);
  if (error) return <ErrorState isCompact error={error} onRetry={refetch} />;
  if (!data) return <SkeletonRows count={3} />;

  const { offer: chosen } = line;
  const offers = data.offers.map((offer) =>
    offer.productId === chosen?.productId ? chosen : offer,
  );
  // A product that an earlier search found stays in view.
  if (chosen && searchText === '' && !offers.includes(chosen)) offers.unshift(chosen);
  if (offers.length === 0) {
    return (
      <Card>
        <Text color="textMuted">{t('instacart.sheet.empty')}</Text>
      </Card>
    );
  }
  return (
    <RowGroup dividerInset={50}>
      {offers.map((offer) => (
        <ListRow
          key={offer.productId}
          leading={<CheckMark isChecked={offer === chosen} />}
          isSelected={offer === chosen}
          title={offer.name}
          subtitle={<OfferDetails offer={offer} currency={currency} />}
          trailing={offer.grade && <GradeBadge grade={offer.grade} />}
          onPress={() => onChange(offer)}
        />
      ))}
    </RowGroup>
  );
}
