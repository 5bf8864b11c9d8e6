import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '@/api/errors';
import { ActionBar, Banner, Button, Column, ErrorState, Row, Text } from '@/components/ui';
import { computeOrderTotal, toRequestLine, type OrderLine } from '@/domain/instacartOrder';
import { useOpenInstacart } from '@/hooks/instacart/useInstacart';
import { useFormat } from '@/hooks/useFormat';

interface OrderBarProps {
  listId: string;
  /** The lines that are not skipped. */
  lines: OrderLine[];
  currency: string;
  onOpened: () => void;
}

export function OrderBar({ listId, lines, currency, onOpened }: OrderBarProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormat();
  const { mutate: openInstacart, isPending, error } = useOpenInstacart(listId);
  const { price, unpricedLineCount } = computeOrderTotal(lines);
  const isUnreachable = isApiError(error, 'timeout', 'server');

  return (
    <ActionBar>
      {isUnreachable && (
        <Banner tone="error" icon="alert-circle-outline" message={t('instacart.unreachable')} />
      )}
      {error && !isUnreachable && <ErrorState isCompact error={error} />}
      <Row accessible justify="space-between">
        <Column isFlexible>
          <Text color="textMuted">{t('instacart.total', { count: lines.length })}</Text>
          {unpricedLineCount > 0 && (
            <Text variant="micro" color="textMuted">
              {t('instacart.unpriced', { count: unpricedLineCount })}
            </Text>
          )}
        </Column>
        {price !== null && <Text variant="heading">{formatCurrency(price, currency)}</Text>}
      </Row>
      <Button
        label={t('instacart.open')}
        trailingIcon="open-outline"
        isDisabled={lines.length === 0}
        isLoading={isPending}
        onPress={() => openInstacart(lines.map(toRequestLine), { onSuccess: onOpened })}
      />
      <Text variant="micro" color="textMuted" align="center">
        {t('instacart.affiliate')}
      </Text>
    </ActionBar>
  );
}
