import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common';
import { showErrorToast, showToast } from '../../components/modals';
import { useUndoActionMutation } from '../../features/moderation/moderationApi';

const REVERSE_ACTIONS = {
  hide_listing: 'unhide_listing',
  suspend_firm: 'reinstate_firm',
};

/** Undoes the audit entry `entryId`, whose action is `action`. */
export const UndoButton = ({ entryId, action, onUndone }) => {
  const { t } = useTranslation();
  const [undoAction, { isLoading }] = useUndoActionMutation();

  const handleSuccess = () => {
    showToast(t(`admin.actions.${REVERSE_ACTIONS[action]}`));
    onUndone?.();
  };

  return (
    <Button
      label={t('admin.undo')}
      icon="undo"
      variant="outline"
      compact
      requiresNetwork
      loading={isLoading}
      onPress={() =>
        undoAction({ id: entryId }).unwrap().then(handleSuccess, showErrorToast)
      }
    />
  );
};
