import { FormProvider } from 'react-hook-form';
import { BottomSheet } from '../modals';
import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';

/** A BottomSheet for the react-hook-form instance `form`. `onSubmitPress` comes from `createSubmitHandler`. */
export const FormSheet = ({
  form,
  submitLabel,
  submitVariant,
  onSubmitPress,
  ...sheetProps
}) => (
  <FormProvider {...form}>
    <BottomSheet
      footer={
        <>
          <FormError />
          <SubmitButton
            label={submitLabel}
            variant={submitVariant}
            onPress={onSubmitPress}
          />
        </>
      }
      {...sheetProps}
    />
  </FormProvider>
);
