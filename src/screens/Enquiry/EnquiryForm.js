import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider, Header, Text } from '../../components/common';
import {
  ChipField,
  CityField,
  createTextRules,
  FormScreen,
  REQUIRED_CHOICE_RULES,
  TextField,
} from '../../components/forms';
import { colors, limits, spacing } from '../../constants';
import { formatPhoneNumber } from '../../features/auth/phone';
import { getCityName } from '../../features/city/cities';
import { useCityId } from '../../features/city/useCityId';
import { useCreateEnquiryMutation } from '../../features/enquiries/enquiriesApi';
import { ROUTES } from '../../navigation/routes';
import { formatPrice, joinDetails, parseNumber } from '../../utils';
import { AmountFields } from './AmountFields';
import { SubjectRow } from './SubjectRow';

const MESSAGE_RULES = createTextRules({
  required: true,
  ...limits.enquiryMessage,
});
const NAME_RULES = createTextRules({ required: true, ...limits.displayName });
const CONTACT_PREFERENCES = ['any', 'call', 'whatsapp'];

/** The form for an enquiry from `user` to `firm`, optionally about `listing`. */
export const EnquiryForm = ({ user, firm, listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const cityId = useCityId();
  const [createEnquiry] = useCreateEnquiryMutation();
  const [isNameNeeded] = useState(!user.displayName);
  const subjectKind = listing?.kind ?? 'firm';
  const form = useForm({
    defaultValues: {
      message:
        params.message ??
        t(`enquiries.form.defaultMessage.${subjectKind}`, {
          title: listing?.title,
        }),
      quantity: String(params.quantity ?? ''),
      quantityUnit: params.quantityUnit ?? listing?.priceUnit ?? 'sqft',
      deliveryCity: cityId,
      contactPref: 'any',
      ...(isNameNeeded && { buyerName: '' }),
    },
  });

  const sendEnquiry = async values => {
    const newEnquiry = {
      ...values,
      quantity: parseNumber(values.quantity),
      firmId: firm.id,
      listingId: listing?.id,
    };
    await createEnquiry({ newEnquiry }).unwrap();
    navigation.replace(ROUTES.EnquirySent);
  };

  return (
    <FormScreen
      form={form}
      header={<Header title={t('enquiries.form.title')} />}
      submitLabel={t('enquiries.form.submit')}
      onSubmit={sendEnquiry}
    >
      <Card style={styles.subject}>
        <SubjectRow
          thumbnailUrl={
            listing ? listing.images[0]?.thumbnailUrl : firm.logoUrl
          }
          isListing={Boolean(listing)}
          title={listing?.title ?? firm.name}
          details={
            listing
              ? joinDetails([formatPrice(listing), firm.name])
              : getCityName(firm.city)
          }
        />
        <Divider />
        <Text variant="caption" color={colors.textSecondary}>
          {t('enquiries.form.disclosure', {
            phone: formatPhoneNumber(user.phone),
          })}
        </Text>
      </Card>
      {isNameNeeded && (
        <TextField
          name="buyerName"
          rules={NAME_RULES}
          label={t('enquiries.form.name')}
          autoCapitalize="words"
          autoComplete="name"
        />
      )}
      <TextField
        name="message"
        rules={MESSAGE_RULES}
        label={t('enquiries.message')}
        characterLimit={limits.enquiryMessage.maxLength}
        multiline
      />
      <AmountFields
        name="quantity"
        label={t('enquiries.quantity')}
        optional
        unitName="quantityUnit"
        unitLabel={t('enquiries.form.unit')}
        unitEnumName="unitPlural"
      />
      <CityField
        name="deliveryCity"
        rules={REQUIRED_CHOICE_RULES}
        label={t('enquiries.deliveryCity')}
      />
      <ChipField
        name="contactPref"
        label={t('enquiries.form.contactPref')}
        options={CONTACT_PREFERENCES.map(value => ({
          value,
          label: t(`enquiries.preference.${value}`),
        }))}
      />
    </FormScreen>
  );
};

const styles = StyleSheet.create({ subject: { gap: spacing.sm } });
