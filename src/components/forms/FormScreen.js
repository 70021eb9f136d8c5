import { FormProvider, useFormState } from 'react-hook-form';
import { Screen } from '../common';
import { DiscardGuard } from './DiscardGuard';
import { FormError } from './FormError';
import { FormScrollView } from './FormScrollView';
import { createSubmitHandler } from './submit';
import { SubmitButton } from './SubmitButton';

/**
 * A screen for the react-hook-form instance `form`. The submit button validates, awaits
 * `onSubmit(values)`, shows a thrown API error, and is disabled offline. `footer` replaces it.
 */
export const FormScreen = ({
  form,
  header,
  submitLabel,
  onSubmit,
  footer,
  confirmDiscard = true,
  light,
  children,
}) => {
  const { isDirty, isSubmitting, isSubmitSuccessful } = useFormState({
    control: form.control,
  });

  const submitButton = submitLabel && (
    <SubmitButton
      label={submitLabel}
      onPress={createSubmitHandler(form, onSubmit)}
    />
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        light={light}
        footer={
          <>
            <FormError />
            {footer ?? submitButton}
          </>
        }
      >
        <FormScrollView>{children}</FormScrollView>
      </Screen>
      <DiscardGuard
        enabled={
          confirmDiscard && isDirty && !isSubmitting && !isSubmitSuccessful
        }
      />
    </FormProvider>
  );
};
