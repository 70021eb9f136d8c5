import { Linking } from 'react-native';
import { showToast } from '../../components/modals';
import { i18n } from '../../i18n';
import { formatPhoneNumber } from '../auth/phone';

/** `phone` is E.164. */
export const buildWhatsAppUrl = (phone, text) =>
  `whatsapp://send?phone=${phone.replace('+', '')}&text=${encodeURIComponent(text)}`;

/** Opens the dialler. A device without one shows the number instead. */
export const startCall = async phone => {
  try {
    await Linking.openURL(`tel:${phone}`);
  } catch {
    showToast(
      i18n.t('contact.callUnavailable', { phone: formatPhoneNumber(phone) }),
      'info',
    );
  }
};

const tryOpenUrl = async url => {
  try {
    if (!(await Linking.canOpenURL(url))) {
      return false;
    }
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
};

/** Opens a chat with `text` filled in. Without WhatsApp, shows a toast and calls `fallbackPhone`. */
export const startWhatsAppChat = async ({
  phone,
  text,
  fallbackPhone = phone,
}) => {
  if (!(await tryOpenUrl(buildWhatsAppUrl(phone, text)))) {
    showToast(i18n.t('contact.whatsappUnavailable'), 'info');
    await startCall(fallbackPhone);
  }
};
