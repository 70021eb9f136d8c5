import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, OfflineHint } from '../../components/common';
import { createSubmitHandler } from '../../components/forms';

/** Validates the form, then calls `onSave(values, status)`. */
export const EditorFooter = ({ firm, storedStatus, onSave }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { isSubmitting } = useFormState();
  const [submittedStatus, setSubmittedStatus] = useState(null);

  const submitWithStatus = status => {
    setSubmittedStatus(status);
    return createSubmitHandler(form, values => onSave(values, status))();
  };

  const submitChanges = () => {
    const isUnpublishing =
      storedStatus === 'published' && !form.getValues('isPublished');
    return submitWithStatus(isUnpublishing ? 'draft' : storedStatus);
  };

  const getButtonProps = (status, isAllowed) => ({
    requiresNetwork: true,
    loading: isSubmitting && submittedStatus === status,
    disabled: !isAllowed || (isSubmitting && submittedStatus !== status),
    onPress: () => submitWithStatus(status),
  });

  return (
    <>
      <OfflineHint message={t('editor.offline')} />
      {storedStatus === 'draft' ? (
        <ButtonRow>
          <Button
            variant="outline"
            label={t('editor.saveDraft')}
            {...getButtonProps('draft', firm.status !== 'suspended')}
          />
          <Button
            label={t('catalogue.publish')}
            {...getButtonProps('published', firm.isApproved)}
          />
        </ButtonRow>
      ) : (
        <Button
          label={t('editor.saveChanges')}
          requiresNetwork
          loading={isSubmitting}
          onPress={submitChanges}
        />
      )}
    </>
  );
};
