import { useFormState } from 'react-hook-form';
import { Notice } from '../common';

/** Shows a failed submission that belongs to no single field. */
export const FormError = ({ control }) => {
  const { errors } = useFormState({ control });
  const message = errors.root?.server?.message;

  return message ? <Notice tone="red" message={message} /> : null;
};
