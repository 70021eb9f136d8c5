import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  CityField,
  REQUIRED_CHOICE_RULES,
  SelectField,
  TextField,
} from '../../../components/forms';
import { StateMismatchNotice } from '../../../components/trust';
import {
  findCity,
  getStateOptions,
  searchFirmCityOptions,
} from '../../../features/city/cities';
import { FIRM_RULES } from '../../../features/firms/firmRules';
import { getGstinStateCode, parseGstin } from '../../../features/firms/gstin';

export const ContactFields = ({ disabled }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [gstinText, stateCode] = useWatch({ name: ['gstin', 'state'] });
  const { gstin } = parseGstin(gstinText);

  const handleCityChange = ({ target }) =>
    setValue('state', findCity(target.value).stateCode, {
      shouldValidate: true,
    });

  return (
    <>
      <CityField
        name="city"
        label={t('profile.city')}
        rules={{ ...REQUIRED_CHOICE_RULES, onChange: handleCityChange }}
        searchOptions={query =>
          searchFirmCityOptions(query, gstin && getGstinStateCode(gstin))
        }
        disabled={disabled}
      />
      <SelectField
        name="state"
        label={t('profile.state')}
        options={getStateOptions()}
        rules={REQUIRED_CHOICE_RULES}
        disabled={disabled}
      />
      <StateMismatchNotice gstin={gstin} stateCode={stateCode} />
      <TextField
        name="addressLine"
        label={t('profile.addressLine')}
        placeholder={t('profile.addressPlaceholder')}
        rules={FIRM_RULES.addressLine}
        autoComplete="street-address"
        disabled={disabled}
      />
      <TextField
        name="phone"
        label={t('profile.phone')}
        hint={t('profile.phoneHint')}
        rules={FIRM_RULES.phone}
        inputMode="tel"
        disabled={disabled}
      />
      <TextField
        name="whatsapp"
        label={t('profile.whatsapp')}
        optional
        rules={FIRM_RULES.whatsapp}
        inputMode="tel"
        disabled={disabled}
      />
    </>
  );
};
