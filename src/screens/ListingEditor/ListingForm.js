import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, IconButton, Notice } from '../../components/common';
import { DiscardGuard, FormScreen, SwitchField } from '../../components/forms';
import { MediaField } from '../../components/media';
import { showToast } from '../../components/modals';
import { limits } from '../../constants';
import {
  convertErrorFields,
  createPreviewListing,
} from '../../features/catalogue/listingForm';
import { useListingForm } from '../../features/catalogue/useListingForm';
import { ROUTES } from '../../navigation/routes';
import { BasicFields } from './BasicFields';
import { DetailFields } from './DetailFields';
import { EditorFooter } from './EditorFooter';
import { PriceFields } from './PriceFields';
import { RestrictionNotice } from './RestrictionNotice';

export const ListingForm = ({
  title,
  firm,
  listing,
  sourceListing,
  onRestart,
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { form, session, isRestored, hasUnsavedChanges } = useListingForm({
    firm,
    listing,
    sourceListing,
  });
  const [isSaved, setIsSaved] = useState(false);
  const storedStatus = listing?.status ?? 'draft';

  // Leaves in an effect, once DiscardGuard has seen that nothing is unsaved.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const saveListing = async (values, status) => {
    try {
      await session.submitValues(values, status);
    } catch (error) {
      throw convertErrorFields(error);
    }
    const isUpdate = status === storedStatus && status !== 'draft';
    showToast(t(`editor.saved.${isUpdate ? 'changes' : status}`));
    setIsSaved(true);
  };

  const openPreview = () =>
    navigation.navigate(ROUTES.ListingPreview, {
      listing: createPreviewListing(form.getValues(), firm),
    });

  const discardRestoredDraft = () => {
    session.discardChanges();
    onRestart();
  };

  return (
    <FormScreen
      form={form}
      confirmDiscard={false}
      header={
        <Header
          title={title}
          actions={
            <IconButton
              variant="header"
              icon="eye-outline"
              label={t('editor.preview')}
              onPress={openPreview}
            />
          }
        />
      }
      footer={
        <EditorFooter
          firm={firm}
          storedStatus={storedStatus}
          onSave={saveListing}
        />
      }
    >
      <RestrictionNotice firm={firm} listing={listing} />
      {isRestored && (
        <Notice
          icon="history"
          message={t('editor.restored')}
          actionLabel={t('editor.discardRestored')}
          onAction={discardRestoredDraft}
        />
      )}
      {Boolean(sourceListing) && (
        <Notice icon="content-copy" message={t('editor.duplicated')} />
      )}
      {storedStatus === 'published' && (
        <SwitchField
          name="isPublished"
          label={t('catalogue.status.published')}
          description={t('editor.publishedHint')}
        />
      )}
      <MediaField
        name="images"
        purpose="listing"
        label={t('editor.photos')}
        hint={t('editor.photosHint')}
        maxCount={limits.listingImages.maxCount}
        disabled={!firm.isApproved}
      />
      <BasicFields />
      <PriceFields />
      <DetailFields />
      <MediaField
        name="videos"
        purpose="listing"
        kind="video"
        optional
        label={t('editor.videos')}
        hint={t('editor.videosHint')}
        maxCount={limits.listingVideos.maxCount}
        disabled={!firm.isApproved}
      />
      <DiscardGuard
        enabled={hasUnsavedChanges && storedStatus !== 'draft'}
        onDiscard={session.discardChanges}
      />
    </FormScreen>
  );
};
