import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FINISHES, PRODUCT_CATEGORIES, STONE_TYPES } from '../../constants';
import {
  EMPTY_FILTERS,
  hasStoneTypeFilter,
} from '../../features/browse/productFilters';
import { SCOPES, translateForCity } from '../../features/city/scope';
import { getColorOptions, getEnumOptions } from '../../utils';
import { Button, ButtonRow } from '../common';
import { ChipField, CityField, FormScrollView } from '../forms';
import { BottomSheet } from '../modals';
import { RangeField } from './RangeField';

const MAX_FILTER_PRICE = 100000;
const MAX_FILTER_THICKNESS_MM = 3000;

/** Edits a copy of `initialValues`: the filters, `cityId` and `scope`. Mount it only while it is open. */
export const ProductFilterSheet = ({
  initialValues,
  showCity,
  onApply,
  onClose,
}) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: initialValues });
  const [cityId, category] = useWatch({
    control: form.control,
    name: ['cityId', 'category'],
  });
  const scopeOptions = SCOPES.map(scope => ({
    value: scope,
    label: translateForCity(`city.scope.${scope}`, cityId),
  }));

  const footer = (
    <ButtonRow>
      <Button
        variant="outline"
        label={t('products.reset')}
        onPress={() => form.reset({ ...EMPTY_FILTERS, cityId, scope: 'city' })}
      />
      <Button
        label={t('products.showResults')}
        onPress={form.handleSubmit(onApply)}
      />
    </ButtonRow>
  );

  return (
    <BottomSheet
      visible
      fullHeight
      title={t('products.filters')}
      footer={footer}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormScrollView>
          {showCity && (
            <CityField
              name="cityId"
              label={t('products.city')}
              placeholder={t('city.allIndia')}
            />
          )}
          {showCity && cityId && (
            <ChipField
              name="scope"
              label={t('city.scope.label')}
              options={scopeOptions}
            />
          )}
          <RangeField
            name="price"
            label={t('products.price')}
            prefix="₹"
            upperLimit={MAX_FILTER_PRICE}
          />
          <ChipField
            name="category"
            clearable
            label={t('products.category')}
            options={getEnumOptions('category', PRODUCT_CATEGORIES)}
          />
          <ChipField
            name="color"
            clearable
            label={t('products.color')}
            options={getColorOptions()}
          />
          <ChipField
            name="finish"
            clearable
            label={t('products.finish')}
            options={getEnumOptions('finish', FINISHES)}
          />
          <RangeField
            name="thickness"
            label={t('products.thickness')}
            suffix={t('products.millimetres')}
            upperLimit={MAX_FILTER_THICKNESS_MM}
            maxDecimals={0}
          />
          {hasStoneTypeFilter(category) && (
            <ChipField
              name="stoneType"
              clearable
              label={t('products.stoneType')}
              options={getEnumOptions('stoneType', STONE_TYPES)}
            />
          )}
        </FormScrollView>
      </FormProvider>
    </BottomSheet>
  );
};
