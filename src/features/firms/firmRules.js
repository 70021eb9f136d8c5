import { createTextRules } from '../../components/forms';
import { limits } from '../../constants';
import { getFieldErrorMessage } from '../../utils';
import { parseMobileNumber, parsePhoneNumber } from '../auth/phone';
import { parseGstin } from './gstin';

const createValidator = parse => text => {
  const { error } = parse(text);
  return error ? getFieldErrorMessage(error) : true;
};

export const FIRM_RULES = {
  name: createTextRules({ required: true, ...limits.firmName }),
  gstin: createTextRules({
    required: true,
    validate: createValidator(parseGstin),
  }),
  addressLine: createTextRules({ required: true, ...limits.firmAddress }),
  phone: createTextRules({
    required: true,
    validate: createValidator(parsePhoneNumber),
  }),
  whatsapp: createTextRules({ validate: createValidator(parseMobileNumber) }),
  about: createTextRules(limits.firmAbout),
};
