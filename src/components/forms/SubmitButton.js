import { useFormState } from 'react-hook-form';
import { Button, OfflineHint } from '../common';

/** Spins while the surrounding form submits, and is disabled offline. Props go to the Button. */
export const SubmitButton = props => {
  const { isSubmitting } = useFormState();

  return (
    <>
      <OfflineHint />
      <Button loading={isSubmitting} requiresNetwork {...props} />
    </>
  );
};
