import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  ChipField,
  REQUIRED_CHOICE_RULES,
  TextField,
} from '../../../components/forms';
import { FIRM_TYPES } from '../../../constants';
import { FIRM_RULES } from '../../../features/firms/firmRules';
import {
  getGstinStateCode,
  hasFullGstinLength,
  parseGstin,
} from '../../../features/firms/gstin';
import { getEnumOptions } from '../../../utils';

/** Checks the GSTIN as soon as its last character is typed, and names its state if it is valid. */
const GstinField = ({ disabled }) => {
  const { t } = useTranslation();
  const { clearErrors, trigger } = useFormContext();
  const { gstin } = parseGstin(useWatch({ name: 'gstin' }));

  const handleChange = ({ target }) =>
    hasFullGstinLength(target.value) ? trigger('gstin') : clearErrors('gstin');

  return (
    <TextField
      name="gstin"
      label={t('profile.gstin')}
      rules={{ ...FIRM_RULES.gstin, onChange: handleChange }}
      hint={
        gstin
          ? t('profile.gstinState', {
              state: t(`enums.state.${getGstinStateCode(gstin)}`),
            })
          : t('profile.gstinHint')
      }
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      disabled={disabled}
    />
  );
};

export const IdentityFields = ({ disabled }) => {
  const { t } = useTranslation();

  return (
    <>
      <TextField
        name="name"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        rules={FIRM_RULES.name}
        autoCapitalize="words"
        autoCorrect={false}
        disabled={disabled}
      />
      <GstinField disabled={disabled} />
      <ChipField
        name="type"
        label={t('profile.type')}
        options={getEnumOptions('firmType', FIRM_TYPES)}
        rules={REQUIRED_CHOICE_RULES}
        disabled={disabled}
      />
    </>
  );
};
