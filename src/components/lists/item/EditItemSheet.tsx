import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, SectionHeader, TextField } from '@/components/ui';
import { formatNumber } from '@/domain/formatNumber';
import { createItemFormSchema } from '@/domain/lists/forms';
import type { ItemView } from '@/domain/lists/views';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useValidationMessage } from '@/hooks/listDetail/useValidationMessage';
import { useListWrites } from '@/hooks/lists/useListWrites';
import { useFormat } from '@/hooks/useFormat';

import { FormSheet } from '../FormSheet';

const MEASURE_UNITS = {
  metric: ['gram', 'kilogram', 'milliliter', 'liter'],
  imperial: ['ounce', 'pound', 'fluid ounce', 'pint', 'quart', 'gallon'],
};
const CONTAINER_UNITS = ['package', 'can', 'bottle', 'jar', 'bag', 'box', 'bunch'];

export function EditItemSheet({
  item,
  onClose,
}: {
  item: ItemView;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { formatUnit } = useFormat();
  const { editItem } = useListWrites();
  const getValidationMessage = useValidationMessage();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createItemFormSchema(user.language)),
    defaultValues: {
      name: item.name,
      quantity:
        item.quantity === null
          ? ''
          : formatNumber(item.quantity, user.language, { useGrouping: false }),
      unit: item.unit,
    },
  });
  const name = useController({ control, name: 'name' });
  const quantity = useController({ control, name: 'quantity' });
  const unit = useController({ control, name: 'unit' });
  const units = [
    ...new Set([
      item.unit,
      null,
      ...MEASURE_UNITS[user.units],
      ...CONTAINER_UNITS,
      ...Object.values(MEASURE_UNITS).flat(),
    ]),
  ];

  // Only changed fields are written, so that a partner's edit of another field survives.
  const saveChanges = handleSubmit((values) => {
    const nameChange = name.fieldState.isDirty ? { name: values.name } : {};
    const hasAmountChanged = quantity.fieldState.isDirty || unit.fieldState.isDirty;
    const amountChange = hasAmountChanged
      ? { quantity: values.quantity, unit: values.quantity === null ? null : values.unit }
      : {};
    if (formState.isDirty) editItem(item, { ...nameChange, ...amountChange });
    onClose();
  });

  return (
    <FormSheet
      title={t('lists.item.edit')}
      submitLabel={t('common.actions.save')}
      isDirty={formState.isDirty}
      onSubmit={() => void saveChanges()}
      onClose={onClose}
    >
      <TextField
        label={t('lists.item.name')}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={getValidationMessage(name.fieldState.error?.message)}
        returnKeyType="done"
      />
      <TextField
        label={t('lists.item.quantity')}
        hint={t('lists.item.quantityHint')}
        inputMode="decimal"
        selectTextOnFocus
        value={quantity.field.value}
        onChangeText={quantity.field.onChange}
        error={getValidationMessage(quantity.fieldState.error?.message)}
      />
      <SectionHeader variant="label" title={t('lists.item.unit')} />
      <ChipRow>
        {units
          .filter((option) => option !== null || item.unit !== 'piece')
          .map((option) => (
            <Chip
              key={option ?? 'count'}
              label={formatUnit(option ?? 'piece', 2)}
              isSelected={option === unit.field.value}
              onPress={() => unit.field.onChange(option)}
            />
          ))}
      </ChipRow>
    </FormSheet>
  );
}
