import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  createTextRules,
  REQUIRED_CHOICE_RULES,
  SelectField,
  TextField,
} from '../../components/forms';
import {
  limits,
  PRODUCT_CATEGORIES,
  SERVICE_CATEGORIES,
  STONE_CATEGORIES,
  STONE_TYPES,
} from '../../constants';
import { DEFAULT_PRICE_UNITS } from '../../features/catalogue/listingForm';
import { getEnumOptions } from '../../utils';

const TITLE_RULES = createTextRules({ required: true, ...limits.listingTitle });

export const BasicFields = () => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [kind, categoryId] = useWatch({ name: ['kind', 'categoryId'] });
  const isProduct = kind === 'product';
  const needsStoneType =
    isProduct && categoryId !== null && !STONE_CATEGORIES.includes(categoryId);

  const handleKindChange = ({ target }) => {
    if (target.value !== kind) {
      setValue('categoryId', null);
      setValue('priceUnit', DEFAULT_PRICE_UNITS[target.value]);
    }
  };

  return (
    <>
      <TextField
        name="title"
        label={t('editor.title')}
        placeholder={t(`editor.titleExample.${kind}`)}
        rules={TITLE_RULES}
        characterLimit={limits.listingTitle.maxLength}
        autoCapitalize="words"
      />
      <ChipField
        name="kind"
        label={t('editor.kind')}
        options={['product', 'service'].map(value => ({
          value,
          label: t(`editor.kinds.${value}`),
        }))}
        rules={{ onChange: handleKindChange }}
      />
      <SelectField
        name="categoryId"
        label={t(isProduct ? 'listing.category' : 'editor.serviceType')}
        options={getEnumOptions(
          'category',
          isProduct ? PRODUCT_CATEGORIES : SERVICE_CATEGORIES,
        )}
        rules={REQUIRED_CHOICE_RULES}
      />
      {needsStoneType && (
        <ChipField
          name="stoneType"
          label={t('listing.stoneType')}
          options={getEnumOptions('stoneType', STONE_TYPES)}
        />
      )}
    </>
  );
};
