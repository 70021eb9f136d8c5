import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { getErrorMessage } from '../../utils';
import { StateView } from './StateView';

/** The state of a query that has no data to show: not found, offline or failed. */
export const ErrorState = ({ error, onRetry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (error?.status === 404) {
    return (
      <StateView
        icon="package-variant-remove"
        title={t('common.states.notFoundTitle')}
        body={t('common.states.notFoundBody')}
        actionLabel={t('common.states.goBack')}
        onAction={navigation.goBack}
      />
    );
  }
  if (!isOnline) {
    return (
      <StateView
        icon="wifi-off"
        tone="grey"
        title={t('common.states.offlineTitle')}
        body={t('common.states.offlineBody')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );
  }
  return (
    <StateView
      icon="alert-circle-outline"
      tone="red"
      title={t('common.states.errorTitle')}
      body={getErrorMessage(error)}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
};
