import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common';
import { spacing } from '../../constants';
import {
  startCall,
  startWhatsAppChat,
} from '../../features/contact/contactLinks';
import { hasResponseContent } from '../../features/enquiries/enquiryText';

/** Call, WhatsApp and the quote button of a received enquiry. `onAction` runs before each. */
export const SellerActions = ({ enquiry, onAction, onQuote }) => {
  const { t } = useTranslation();
  const { buyerPhone: phone, firmName, listingTitle: title } = enquiry;
  const text = t(title ? 'contact.listingReply' : 'contact.firmReply', {
    firmName,
    title,
  });

  const createHandler = action => () => {
    onAction?.(enquiry);
    action();
  };

  return (
    <View style={styles.row}>
      <Button
        variant="outline"
        icon="phone"
        iconOnly
        label={t('contact.call')}
        onPress={createHandler(() => startCall(phone))}
      />
      <Button
        variant="outline"
        icon="whatsapp"
        iconOnly
        label={t('contact.whatsapp')}
        onPress={createHandler(() => startWhatsAppChat({ phone, text }))}
      />
      <Button
        compact
        requiresNetwork
        label={t(
          hasResponseContent(enquiry)
            ? 'enquiries.quote.edit'
            : 'enquiries.quote.open',
        )}
        onPress={createHandler(() => onQuote(enquiry))}
        style={styles.quote}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  quote: { flex: 1 },
});
