import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ProductSummary } from '@/api/generated';
import { FoodPickerSheet } from '@/components/lists/FoodPickerSheet';
import {
  Button,
  Card,
  Column,
  Divider,
  Figure,
  GradeBadge,
  GradeScale,
  ImpactBars,
  Row,
  Text,
  useSnackbar,
} from '@/components/ui';
import { useSetProductFood } from '@/hooks/products/useProduct';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme';

export function FootprintCard({ product }: { product: ProductSummary }): ReactNode {
  const { t } = useTranslation();
  const { showSnackbar } = useSnackbar();
  const getErrorMessage = useErrorMessage();
  const setFood = useSetProductFood(product.id);
  const [isPickingFood, setIsPickingFood] = useState(false);
  const contentProps = {
    product,
    isSaving: setFood.isPending,
    onPickFood: product.barcode === null ? undefined : () => setIsPickingFood(true),
  };

  function selectFood(food: { id: string }): void {
    setIsPickingFood(false);
    setFood.mutate(food.id, {
      onError: (error) => showSnackbar({ message: getErrorMessage(error) }),
    });
  }

  return (
    <Card isPadded={false}>
      <Estimate {...contentProps} />
      {isPickingFood && (
        <FoodPickerSheet
          isOpen
          title={t('products.detail.foodPickerTitle')}
          initialQuery={product.foodName ?? ''}
          onSelect={selectFood}
          onClose={() => setIsPickingFood(false)}
        />
      )}
    </Card>
  );
}

interface EstimateProps {
  product: ProductSummary;
  isSaving: boolean;
  /** Absent for a generic food. */
  onPickFood?: () => void;
}

function Estimate(props: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const { formatMass, formatIntensity } = useFormat();
  const { grade, co2Kg, co2KgPerUnit, massKg, packageSize, impacts, foodName, proxyName } =
    props.product;
  if (grade === null || co2Kg === null || co2KgPerUnit === null || massKg === null) {
    return <MissingEstimate {...props} />;
  }
  return (
    <>
      <Column gap={spacing.md} style={styles.section}>
        <Column>
          <Figure
            value={co2KgPerUnit}
            unit={t(`products.detail.${packageSize ? 'perPack' : 'perTypicalPack'}`)}
          />
          <Text variant="small" color="textMuted">
            {t('products.detail.calculation', {
              mass: formatMass(massKg),
              intensity: formatIntensity(co2Kg),
            })}
          </Text>
        </Column>
        <GradeScale grade={grade} />
      </Column>
      <Divider />
      <Column gap={spacing.sm} style={styles.section}>
        <Text role="heading" weight="semibold">
          {t('products.detail.impacts')}
        </Text>
        <ImpactBars impacts={impacts} hasNotes />
      </Column>
      <Divider />
      <Row style={styles.basis}>
        <Column isFlexible>
          <Text variant="small" color="textMuted">
            {t('products.detail.basis', { food: lowercaseFirstLetter(foodName ?? '') })}
          </Text>
          {proxyName && (
            <Text variant="micro" color="textMuted">
              {t('products.detail.proxy', { proxy: lowercaseFirstLetter(proxyName) })}
            </Text>
          )}
        </Column>
        {props.onPickFood && (
          <Button
            variant="text"
            size="medium"
            label={t('products.detail.changeFood')}
            isLoading={props.isSaving}
            onPress={props.onPickFood}
          />
        )}
      </Row>
    </>
  );
}

function MissingEstimate({ product, isSaving, onPickFood }: EstimateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Column gap={spacing.md} style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" variant="heading">
          {t('common.notEstimated')}
        </Text>
        <GradeBadge grade={null} size={40} />
      </Row>
      <Text color="textMuted">
        {t(`products.detail.${product.foodId ? 'householdMessage' : 'notEstimatedMessage'}`)}
      </Text>
      {onPickFood && (
        <Button
          variant="tonal"
          icon="search-outline"
          label={t('products.detail.chooseFood')}
          isLoading={isSaving}
          onPress={onPickFood}
        />
      )}
    </Column>
  );
}

function lowercaseFirstLetter(name: string): string {
  return name.charAt(0).toLowerCase() + name.slice(1);
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  basis: { minHeight: 48, paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingVertical: 2 },
});
