import { useTranslation } from 'react-i18next';
import { useCreateBlockMutation } from '../../features/blocks/blocksApi';
import { getErrorMessage } from '../../utils';
import { Notice } from '../common';
import { ConfirmationDialog, showToast } from '../modals';

/** Blocks the firm `firmId`, or the buyer who sent the enquiry `enquiryId`. */
export const BlockDialog = ({
  firmId,
  enquiryId,
  onClose,
  onBlocked = onClose,
}) => {
  const { t } = useTranslation();
  const [createBlock, { isLoading, error }] = useCreateBlockMutation();
  const textKey = firmId ? 'trust.blockFirm' : 'trust.blockBuyer';

  const handleConfirm = async () => {
    const result = await createBlock({ newBlock: { firmId, enquiryId } });
    if (!result.error) {
      onBlocked();
      showToast(t(`${textKey}.done`));
    }
  };

  return (
    <ConfirmationDialog
      visible
      destructive
      requiresNetwork
      icon="cancel"
      title={t(`${textKey}.title`)}
      body={t(`${textKey}.body`)}
      confirmLabel={t('trust.block')}
      loading={isLoading}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {error && <Notice tone="red" message={getErrorMessage(error)} />}
    </ConfirmationDialog>
  );
};
