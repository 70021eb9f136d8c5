import { useTranslation } from 'react-i18next';
import { useDeleteBlockMutation } from '../../features/blocks/blocksApi';
import { Button } from '../common';
import { showErrorToast, showToast } from '../modals';

export const UnblockButton = ({ blockId }) => {
  const { t } = useTranslation();
  const [deleteBlock, { isLoading }] = useDeleteBlockMutation();

  const handlePress = () =>
    deleteBlock({ id: blockId })
      .unwrap()
      .then(() => showToast(t('trust.unblocked')), showErrorToast);

  return (
    <Button
      label={t('trust.unblock')}
      variant="outline"
      compact
      requiresNetwork
      loading={isLoading}
      onPress={handlePress}
    />
  );
};
