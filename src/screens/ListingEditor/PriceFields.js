import { useTranslation } from 'react-i18next';
import {
  createNumberRules,
  createTextRules,
  NumberField,
  SelectField,
  TextField,
} from '../../components/forms';
import { limits, PRICE_UNITS } from '../../constants';
import { i18n } from '../../i18n';
import { getEnumOptions, parseNumber } from '../../utils';
import { FieldRow } from './FieldRow';
import { SectionTitle } from './SectionTitle';

const PRICE_RULES = createNumberRules(limits.listingPrice);
const MAX_PRICE_RULES = createNumberRules({
  ...limits.listingPrice,
  validate: (priceMax, values) => {
    const priceMin = parseNumber(values.priceMin);
    if (priceMin === null) {
      return i18n.t('editor.priceFirst');
    }
    return priceMax < priceMin ? i18n.t('errors.price_range_reversed') : true;
  },
});
const GST_RULES = createNumberRules(limits.listingGstPercent);
const MIN_ORDER_RULES = createTextRules(limits.listingMinOrder);

export const PriceFields = () => {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle
        title={t('editor.pricing')}
        hint={t('editor.pricingHint')}
      />
      <FieldRow>
        <NumberField
          name="priceMin"
          label={t('editor.price')}
          prefix="₹"
          rules={PRICE_RULES}
          selectTextOnFocus
        />
        <NumberField
          name="priceMax"
          label={t('editor.priceMax')}
          prefix="₹"
          rules={MAX_PRICE_RULES}
          selectTextOnFocus
        />
      </FieldRow>
      <FieldRow>
        <SelectField
          name="priceUnit"
          label={t('editor.priceUnit')}
          options={getEnumOptions('unit', PRICE_UNITS)}
        />
        <NumberField
          name="gstPercent"
          label={t('editor.gst')}
          suffix="%"
          rules={GST_RULES}
        />
      </FieldRow>
      <TextField
        name="minOrder"
        label={t('editor.minOrder')}
        placeholder={t('editor.minOrderExample')}
        rules={MIN_ORDER_RULES}
      />
    </>
  );
};
