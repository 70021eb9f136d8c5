import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../utils';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { Notice } from './Notice';
import { getQueryState } from './queryState';

/** A QueryView for one section of a screen: its failure is an inline notice. */
export const SectionQueryView = ({ query, skeleton, children }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const state = getQueryState(query);

  if (state !== 'failed') {
    return state === 'loaded' ? children(query.currentData) : skeleton;
  }
  return isOnline ? (
    <Notice
      tone="red"
      message={getErrorMessage(query.error)}
      actionLabel={t('common.retry')}
      onAction={() => query.refetch()}
    />
  ) : (
    <Notice
      tone="grey"
      icon="wifi-off"
      message={t('common.states.offlineBody')}
    />
  );
};
