import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  CityField,
  createNumberRules,
  createTextRules,
  NumberField,
  TextField,
} from '../../components/forms';
import { FINISHES, limits } from '../../constants';
import { getColorOptions, getEnumOptions } from '../../utils';
import { FieldRow } from './FieldRow';
import { SectionTitle } from './SectionTitle';
import { SpecsField } from './SpecsField';

const THICKNESS_RULES = createNumberRules(limits.listingThicknessMm);
const STOCK_RULES = createNumberRules(limits.listingStockSqft);
const DESCRIPTION_RULES = createTextRules(limits.listingDescription);

const StoneFields = () => {
  const { t } = useTranslation();

  return (
    <>
      <FieldRow>
        <NumberField
          name="thicknessMm"
          label={t('listing.thickness')}
          suffix={t('editor.millimetres')}
          rules={THICKNESS_RULES}
          selectTextOnFocus
        />
        <NumberField
          name="stockSqft"
          label={t('listing.stock')}
          suffix={t('enums.unit.sqft')}
          rules={STOCK_RULES}
          selectTextOnFocus
        />
      </FieldRow>
      <ChipField
        name="finish"
        label={t('listing.finish')}
        options={getEnumOptions('finish', FINISHES)}
        clearable
      />
      <ChipField
        name="color"
        label={t('listing.color')}
        options={getColorOptions()}
        clearable
      />
    </>
  );
};

export const DetailFields = () => {
  const { t } = useTranslation();
  const kind = useWatch({ name: 'kind' });

  return (
    <>
      <SectionTitle
        title={t('listing.details')}
        hint={t(`editor.detailsHint.${kind}`)}
      />
      {kind === 'product' && <StoneFields />}
      <CityField name="city" label={t('editor.city')} />
      <TextField
        name="description"
        label={t('editor.description')}
        multiline
        rules={DESCRIPTION_RULES}
        characterLimit={limits.listingDescription.maxLength}
      />
      <SpecsField kind={kind} />
    </>
  );
};
