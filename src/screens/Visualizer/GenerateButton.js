import { useTranslation } from 'react-i18next';
import { Button, OfflineHint, Text } from '../../components/common';
import { colors } from '../../constants';

/** `generation` is the result of usePreviewGeneration. `remainingCount` is undefined until it is known. */
export const GenerateButton = ({ generation, remainingCount, onPress }) => {
  const { t } = useTranslation();
  const { isGenerating, uploadProgress } = generation;

  return (
    <>
      <OfflineHint />
      {remainingCount === 0 && (
        <Text variant="caption" color={colors.textSecondary} align="center">
          {t('errors.preview_limit')}
        </Text>
      )}
      <Button
        requiresNetwork
        icon="creation"
        label={
          uploadProgress === null
            ? t('visualizer.generate')
            : t('media.uploading', {
                percent: Math.round(100 * uploadProgress),
              })
        }
        loading={isGenerating}
        disabled={remainingCount === 0}
        onPress={onPress}
      />
    </>
  );
};
