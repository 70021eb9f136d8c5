import {
  formatPhoneNumber,
  parseMobileNumber,
  parsePhoneNumber,
} from '../auth/phone';
import { createStoredItem, getMediaKeys } from '../media/mediaItems';
import { parseGstin } from './gstin';

const formatOptionalPhone = phone => (phone ? formatPhoneNumber(phone) : '');

const createMediaItems = (key, url) =>
  key ? [createStoredItem({ key, url })] : [];

/**
 * Converts the API's firm, or as much of one as is known, to form values. The image fields hold
 * MediaItems under the API's field names, so that a server error lands on them.
 */
export const convertFirmToValues = firm => ({
  name: firm.name ?? '',
  type: firm.type ?? null,
  gstin: firm.gstin ?? '',
  city: firm.city ?? null,
  state: firm.state ?? null,
  addressLine: firm.addressLine ?? '',
  phone: formatOptionalPhone(firm.phone),
  whatsapp: formatOptionalPhone(firm.whatsapp),
  about: firm.about ?? '',
  logoKey: createMediaItems(firm.logoKey, firm.logoUrl),
  certificateKey: createMediaItems(firm.certificateKey, firm.certificateUrl),
  deliveryStates: firm.deliveryStates ?? [],
});

/** Converts valid form values to the body that creates or updates a firm. */
export const convertValuesToBody = values => ({
  ...values,
  gstin: parseGstin(values.gstin).gstin,
  phone: parsePhoneNumber(values.phone).phone,
  whatsapp: parseMobileNumber(values.whatsapp).phone ?? null,
  logoKey: getMediaKeys(values.logoKey)[0] ?? null,
  certificateKey: getMediaKeys(values.certificateKey)[0] ?? null,
});

/** Returns true if saving `values` sends an approved firm back to review. */
export const needsReview = (firm, { name, gstin }) =>
  firm.isApproved &&
  (name.trim().replace(/\s+/g, ' ') !== firm.approvedName ||
    parseGstin(gstin).gstin !== firm.approvedGstin);
