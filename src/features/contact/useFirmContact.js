import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { startCall, startWhatsAppChat } from './contactLinks';
import { contactTapped } from './contactQueueSlice';
import { buildShareUrl } from './shareUrl';

/** Returns the handlers of Call and WhatsApp for `firm`, optionally about `listing`. Each records the tap. */
export const useFirmContact = ({ firm, listing }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const recordTap = channel =>
    dispatch(
      contactTapped({ channel, firmId: firm.id, listingId: listing?.id }),
    );

  const callFirm = () => {
    recordTap('call');
    return startCall(firm.phone);
  };

  const messageFirm = () => {
    recordTap('whatsapp');
    const text = listing
      ? `${t('contact.listingMessage', { title: listing.title })}\n${buildShareUrl({ listing })}`
      : t('contact.firmMessage', { firmName: firm.name });
    return startWhatsAppChat({
      phone: firm.whatsapp,
      text,
      fallbackPhone: firm.phone,
    });
  };

  return { callFirm, messageFirm };
};
