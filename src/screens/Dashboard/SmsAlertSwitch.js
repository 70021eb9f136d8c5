import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Card, SwitchRow } from '../../components/common';
import { showErrorToast } from '../../components/modals';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { api, useUpdateFirmMutation } from '../../store';

export const SmsAlertSwitch = ({ firm }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [updateFirm] = useUpdateFirmMutation();

  const handleChange = async smsAlertsEnabled => {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getMyFirm', undefined, cachedFirm => ({
        ...cachedFirm,
        smsAlertsEnabled,
      })),
    );
    const { error } = await updateFirm({
      id: firm.id,
      firmChanges: { smsAlertsEnabled },
    });
    if (error) {
      optimisticUpdate.undo();
      showErrorToast(error);
    }
  };

  return (
    <Card>
      <SwitchRow
        label={t('dashboard.smsAlerts.title')}
        description={t('dashboard.smsAlerts.body')}
        value={firm.smsAlertsEnabled}
        disabled={!isOnline}
        onChange={handleChange}
      />
    </Card>
  );
};
