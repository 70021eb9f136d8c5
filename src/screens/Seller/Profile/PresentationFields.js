import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../components/common';
import { SelectField, TextField } from '../../../components/forms';
import { MediaField } from '../../../components/media';
import { GST_STATE_CODES, limits } from '../../../constants';
import { getStateOptions } from '../../../features/city/cities';
import { FIRM_RULES } from '../../../features/firms/firmRules';

const DeliveryStatesField = ({ disabled }) => {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const hasAllStates =
    useWatch({ name: 'deliveryStates' }).length === GST_STATE_CODES.length;

  const toggleAllStates = () =>
    setValue('deliveryStates', hasAllStates ? [] : GST_STATE_CODES, {
      shouldDirty: true,
    });

  return (
    <View>
      <SelectField
        name="deliveryStates"
        label={t('profile.deliveryStates')}
        hint={t('profile.deliveryHint')}
        optional
        multiple
        options={getStateOptions()}
        disabled={disabled}
      />
      <Chip
        role="checkbox"
        icon={hasAllStates ? 'check' : 'truck-outline'}
        label={t('profile.allStates')}
        selected={hasAllStates}
        disabled={disabled}
        onPress={toggleAllStates}
        style={styles.allStates}
      />
    </View>
  );
};

export const PresentationFields = ({ disabled }) => {
  const { t } = useTranslation();

  return (
    <>
      <MediaField
        name="certificateKey"
        purpose="certificate"
        label={t('profile.certificate')}
        hint={t('profile.certificateHint')}
        optional
        disabled={disabled}
      />
      <MediaField
        name="logoKey"
        purpose="logo"
        label={t('profile.logo')}
        optional
        disabled={disabled}
      />
      <DeliveryStatesField disabled={disabled} />
      <TextField
        name="about"
        label={t('profile.about')}
        placeholder={t('profile.aboutPlaceholder')}
        optional
        multiline
        rules={FIRM_RULES.about}
        characterLimit={limits.firmAbout.maxLength}
        disabled={disabled}
      />
    </>
  );
};

const styles = StyleSheet.create({
  allStates: { alignSelf: 'flex-start' },
});
