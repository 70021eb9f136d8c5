import { i18n } from '../../i18n';
import { formatPrice, formatQuantity } from '../../utils';

/** The listing's title, or a generic one for an enquiry to a firm. */
export const getEnquiryTitle = enquiry =>
  enquiry.listingTitle ?? i18n.t('enquiries.general');

export const getBuyerName = enquiry =>
  enquiry.buyerName ?? i18n.t('enquiries.buyer');

/** "1,320 sq ft", or null. */
export const formatEnquiryQuantity = ({ quantity, quantityUnit }) =>
  quantity ? formatQuantity(quantity, quantityUnit) : null;

/** "₹68 / sq ft", or null. */
export const formatQuote = ({ quotedPrice, quotedUnit }) =>
  quotedPrice
    ? formatPrice({ priceMin: quotedPrice, priceUnit: quotedUnit })
    : null;

export const hasResponseContent = enquiry =>
  Boolean(enquiry.reply || enquiry.quotedPrice);

export const getResponseTitle = (enquiry, isReceived) => {
  const author = isReceived ? 'own' : 'seller';
  return i18n.t(
    `enquiries.${enquiry.quotedPrice ? 'quoteTitle' : 'replyTitle'}.${author}`,
  );
};
