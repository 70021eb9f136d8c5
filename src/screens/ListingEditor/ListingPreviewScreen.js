import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Header, Notice, Screen } from '../../components/common';
import { ListingBody } from '../Listing/ListingBody';

/** A listing as buyers see it, without its actions. `notice` holds the props of a Notice. */
export const ListingPreview = ({ title, listing, notice }) => (
  <Screen header={<Header title={title} />} footer={<Notice {...notice} />}>
    <ScrollView>
      <ListingBody listing={listing} isPreview />
    </ScrollView>
  </Screen>
);

export const ListingPreviewScreen = ({ route }) => {
  const { t } = useTranslation();
  const { listing } = route.params;

  return (
    <ListingPreview
      title={t('editor.preview')}
      listing={{ ...listing, title: listing.title || t('editor.untitled') }}
      notice={{ icon: 'eye-outline', message: t('editor.previewNote') }}
    />
  );
};
