import { get } from 'react-hook-form';
import { getErrorMessage, getFieldErrorMessage } from '../../utils';

/** Shows an API error's `fields` on the matching form fields, or else its message in FormError. */
export const applyServerError = (form, error) => {
  const formValues = form.getValues();
  const fieldErrors = Object.entries(error?.fields ?? {}).filter(
    ([name]) => get(formValues, name) !== undefined,
  );

  fieldErrors.forEach(([name, code], index) =>
    form.setError(
      name,
      { type: 'server', message: getFieldErrorMessage(code) },
      { shouldFocus: index === 0 },
    ),
  );
  if (fieldErrors.length === 0) {
    form.setError('root.server', {
      type: 'server',
      message: getErrorMessage(error),
    });
  }
};

/** Returns a press handler that validates `form`, awaits `onSubmit(values)` and shows what it throws. */
export const createSubmitHandler = (form, onSubmit) =>
  form.handleSubmit(async values => {
    try {
      await onSubmit(values);
    } catch (error) {
      applyServerError(form, error);
    }
  });
