import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { useIsOnline } from '../../features/connectivity/useIsOnline';
import { ROUTES } from '../../navigation/routes';

/** Says why the last render failed, and offers the action that can succeed. */
export const FailureNotice = ({ preview, onRetry }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRetry = useIsOnline() && preview.error !== 'texture_unavailable';
  const message = t(`visualizer.failure.${preview.error}`);

  if (preview.error === 'floor_not_found') {
    return (
      <Notice
        tone="amber"
        message={message}
        actionLabel={t('visualizer.floor.mark')}
        onAction={() =>
          navigation.navigate(ROUTES.AdjustFloor, { previewId: preview.id })
        }
      />
    );
  }
  return (
    <Notice
      tone="red"
      title={t('visualizer.failure.title')}
      message={message}
      actionLabel={t('common.retry')}
      onAction={canRetry ? onRetry : undefined}
    />
  );
};
