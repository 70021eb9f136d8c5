import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../modals';

/** While `enabled`, asks before the screen is left by any back action. */
export const DiscardGuard = ({ enabled, onDiscard }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(enabled, ({ data }) => setBlockedAction(data.action));

  const handleDiscard = () => {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  };

  return (
    <ConfirmationDialog
      visible={blockedAction !== null}
      icon="file-remove-outline"
      destructive
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
};
