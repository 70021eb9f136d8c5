import { useState } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, OfflineHint, Text } from '../../components/common';
import { createSubmitHandler } from '../../components/forms';
import { colors } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { isUploadPending } from '../../features/media/mediaItems';

/** Validates the form, then calls `onSave(values, status)`. */
export const EditorFooter = ({ firm, storedStatus, onSave }) => {
  const { t } = useTranslation();
  const form = useFormContext();
  const { isSubmitting } = useFormState();
  const [submittedStatus, setSubmittedStatus] = useState(null);
  const isOnline = useIsOnline();
  const isUploading = useWatch({ name: ['images', 'videos'] })
    .flat()
    .some(isUploadPending);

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
    disabled:
      !isAllowed || isUploading || (isSubmitting && submittedStatus !== status),
    onPress: () => submitWithStatus(status),
  });

  return (
    <>
      <OfflineHint message={t('editor.offline')} />
      {isOnline && isUploading && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('media.waitForUploads')}
        </Text>
      )}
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
          disabled={isUploading}
          onPress={submitChanges}
        />
      )}
    </>
  );
};
