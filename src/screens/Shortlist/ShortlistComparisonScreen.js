import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { ProductGridSkeleton } from '../../components/cards';
import {
  Header,
  QueryView,
  Screen,
  ScreenScrollView,
  StateView,
} from '../../components/common';
import { limits } from '../../constants';
import { useGetComparedListingsQuery } from '../../features/shortlist/shortlistApi';
import { ComparisonTable } from './ComparisonTable';

export const ShortlistComparisonScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const listingIds = [...new Set(route.params.listingIds)].slice(
    0,
    limits.comparedListings.maxLength,
  );
  const query = useGetComparedListingsQuery(listingIds, {
    refetchOnMountOrArgChange: true,
  });

  const skeleton = (
    <ScreenScrollView>
      <ProductGridSkeleton cardCount={2} />
    </ScreenScrollView>
  );
  const renderListings = listings =>
    listings.length >= limits.comparedListings.minLength ? (
      <ScrollView>
        <ComparisonTable listings={listings} />
      </ScrollView>
    ) : (
      <StateView
        icon="compare-horizontal"
        title={t('shortlist.tooFew.title')}
        body={t('shortlist.tooFew.body')}
        actionLabel={t('common.states.goBack')}
        onAction={navigation.goBack}
      />
    );

  return (
    <Screen header={<Header title={t('shortlist.comparisonTitle')} />}>
      <QueryView query={query} skeleton={skeleton}>
        {renderListings}
      </QueryView>
    </Screen>
  );
};
