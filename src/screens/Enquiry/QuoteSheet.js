import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/common';
import {
  createSubmitHandler,
  createTextRules,
  FormSheet,
  TextField,
} from '../../components/forms';
import { showToast } from '../../components/modals';
import { colors, limits } from '../../constants';
import {
  formatEnquiryQuantity,
  getEnquiryTitle,
} from '../../features/enquiries/enquiryText';
import { i18n } from '../../i18n';
import { useUpdateEnquiryMutation } from '../../store';
import { joinDetails, parseNumber } from '../../utils';
import { AmountFields } from './AmountFields';

const REPLY_RULES = {
  validate: {
    length: createTextRules(limits.enquiryReply).validate,
    content: (reply, { quotedPrice }) =>
      Boolean(reply.trim() || quotedPrice.trim()) ||
      i18n.t('enquiries.quote.empty'),
  },
};

const QuoteSheet = ({ enquiry, visible, onClose }) => {
  const { t } = useTranslation();
  const [updateEnquiry] = useUpdateEnquiryMutation();
  const form = useForm({
    defaultValues: {
      quotedPrice: String(enquiry.quotedPrice ?? ''),
      quotedUnit:
        enquiry.quotedUnit ??
        enquiry.quantityUnit ??
        enquiry.listingPriceUnit ??
        'sqft',
      reply: enquiry.reply ?? '',
    },
  });

  const sendQuote = async ({ quotedPrice, quotedUnit, reply }) => {
    const enquiryChanges = {
      quotedPrice: parseNumber(quotedPrice),
      quotedUnit,
      reply: reply.trim() || null,
    };
    await updateEnquiry({ id: enquiry.id, enquiryChanges }).unwrap();
    onClose();
    showToast(t('enquiries.quote.sent'));
  };

  return (
    <FormSheet
      form={form}
      visible={visible}
      title={t('enquiries.quote.title')}
      submitLabel={t('enquiries.quote.submit')}
      onSubmitPress={createSubmitHandler(form, sendQuote)}
      onClose={onClose}
    >
      <Text color={colors.textSecondary} numberOfLines={2}>
        {joinDetails([
          formatEnquiryQuantity(enquiry),
          getEnquiryTitle(enquiry),
        ])}
      </Text>

      <AmountFields
        name="quotedPrice"
        label={t('enquiries.quote.rate')}
        prefix="₹"
        unitName="quotedUnit"
        unitLabel={t('enquiries.quote.unit')}
      />
      <TextField
        name="reply"
        rules={REPLY_RULES}
        label={t('enquiries.quote.reply')}
        placeholder={t('enquiries.quote.replyExample')}
        characterLimit={limits.enquiryReply.maxLength}
        multiline
      />
    </FormSheet>
  );
};

/** Returns the `quoteSheet` element and `openQuoteSheet(enquiry)`. Closing the sheet keeps what was typed. */
export const useQuoteSheet = () => {
  const [enquiry, setEnquiry] = useState(null);
  const [isOpen, setIsOpen] = useState(false);

  const openQuoteSheet = selectedEnquiry => {
    setEnquiry(selectedEnquiry);
    setIsOpen(true);
  };
  const quoteSheet = enquiry && (
    <QuoteSheet
      key={enquiry.id}
      enquiry={enquiry}
      visible={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );

  return { openQuoteSheet, quoteSheet };
};
