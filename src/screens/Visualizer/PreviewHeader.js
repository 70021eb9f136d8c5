import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton } from '../../components/common';
import { ConfirmationDialog, showErrorToast } from '../../components/modals';
import { useDeletePreviewMutation } from '../../features/previews/previewsApi';
import { useShareImage } from '../../features/previews/useShareImage';

/** The title with Delete and Share. */
export const PreviewHeader = ({ preview }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareImage = useShareImage();
  const [deletePreview, { isLoading: isDeleting }] = useDeletePreviewMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const listing = preview.sourceListing;

  const sharePreview = () =>
    shareImage(
      preview.resultImageUrl,
      listing
        ? t('visualizer.share.product', {
            title: listing.title,
            firmName: listing.firmName,
          })
        : t('visualizer.share.own'),
    );

  const confirmDeletion = async () => {
    const { error } = await deletePreview({ id: preview.id });
    setIsConfirming(false);
    if (error) {
      showErrorToast(error);
    } else {
      navigation.goBack();
    }
  };

  return (
    <>
      <Header
        title={t('visualizer.room.title')}
        actions={
          <>
            <IconButton
              variant="header"
              icon="trash-can-outline"
              label={t('visualizer.delete.action')}
              onPress={() => setIsConfirming(true)}
            />
            <IconButton
              variant="header"
              icon="share-variant-outline"
              label={t('visualizer.share.action')}
              disabled={!preview.resultImageUrl}
              onPress={sharePreview}
            />
          </>
        }
      />
      <ConfirmationDialog
        destructive
        requiresNetwork
        visible={isConfirming}
        icon="trash-can-outline"
        title={t('visualizer.delete.title')}
        body={t('visualizer.delete.body')}
        confirmLabel={t('common.delete')}
        loading={isDeleting}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
};
