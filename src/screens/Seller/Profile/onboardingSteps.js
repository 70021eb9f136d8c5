import { ContactFields } from './ContactFields';
import { IdentityFields } from './IdentityFields';
import { PresentationFields } from './PresentationFields';

export const ONBOARDING_STEPS = [
  {
    name: 'identity',
    Fields: IdentityFields,
    fieldNames: ['name', 'gstin', 'type'],
  },
  {
    name: 'contact',
    Fields: ContactFields,
    fieldNames: ['city', 'state', 'addressLine', 'phone', 'whatsapp'],
  },
  {
    name: 'presentation',
    Fields: PresentationFields,
    fieldNames: ['certificateKey', 'logoKey', 'deliveryStates', 'about'],
  },
];

/** Returns the index of the first step with a field that the API error names, or -1. */
export const findFailedStepIndex = error =>
  ONBOARDING_STEPS.findIndex(step =>
    step.fieldNames.some(name => error.fields?.[name]),
  );
