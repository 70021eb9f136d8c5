import { createParseValidator, createTextRules } from '../../components/forms';
import { limits } from '../../constants';
import { parseMobileNumber, parsePhoneNumber } from '../auth/phone';
import { parseGstin } from './gstin';

export const FIRM_RULES = {
  name: createTextRules({ required: true, ...limits.firmName }),
  gstin: createTextRules({
    required: true,
    validate: createParseValidator(parseGstin),
  }),
  addressLine: createTextRules({ required: true, ...limits.firmAddress }),
  phone: createTextRules({
    required: true,
    validate: createParseValidator(parsePhoneNumber),
  }),
  whatsapp: createTextRules({
    validate: createParseValidator(parseMobileNumber),
  }),
  about: createTextRules(limits.firmAbout),
};
