import { useTranslation } from 'react-i18next';
import { colors } from '../../constants';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { Text } from './Text';

/** Explains why a `requiresNetwork` button is disabled. Renders nothing while online. */
export const OfflineHint = ({ message }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return isOnline ? null : (
    <Text variant="caption" color={colors.textSecondary} align="center">
      {message ?? t('common.states.offlineWrite')}
    </Text>
  );
};
