import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductCard, ProductGridSkeleton } from '../../components/cards';
import {
  Button,
  Header,
  Notice,
  PagedList,
  Screen,
  StateView,
} from '../../components/common';
import { limits } from '../../constants';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { useShortlist } from '../../features/shortlist/useShortlist';
import { ROUTES } from '../../navigation/routes';
import { formatNumber, joinDetails } from '../../utils';
import { ComparisonPicker } from './ComparisonPicker';

export const ShortlistScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const shortlist = useShortlist();
  const [isPicking, setIsPicking] = useState(false);
  const { listings } = shortlist;
  const title = joinDetails([
    t('shortlist.title'),
    listings.length > 0 && formatNumber(listings.length),
  ]);

  const openComparison = listingIds => {
    setIsPicking(false);
    navigation.navigate(ROUTES.ShortlistComparison, { listingIds });
  };
  const handleCompare = () =>
    listings.length > limits.comparedListings.maxLength
      ? setIsPicking(true)
      : openComparison(listings.map(listing => listing.id));

  const compareButton = listings.length >=
    limits.comparedListings.minLength && (
    <Button
      icon="compare-horizontal"
      label={t('shortlist.compare')}
      onPress={handleCompare}
    />
  );
  const signInNotice = !user && (
    <Notice
      icon="cellphone"
      message={t('shortlist.signedOut')}
      actionLabel={t('enquiries.signedOut.action')}
      onAction={() => requireSignIn()}
    />
  );

  return (
    <Screen header={<Header title={title} />} footer={compareButton}>
      <PagedList
        query={shortlist}
        numColumns={2}
        renderItem={({ item }) => <ProductCard listing={item} />}
        skeleton={<ProductGridSkeleton cardCount={4} />}
        footer={signInNotice}
        empty={
          <StateView
            icon="heart-outline"
            title={t('shortlist.empty.title')}
            body={t('shortlist.empty.body')}
            actionLabel={t('enquiries.emptySent.action')}
            onAction={() => navigation.navigate(ROUTES.ProductList)}
          />
        }
      />
      <ComparisonPicker
        visible={isPicking}
        listings={listings}
        onCompare={openComparison}
        onClose={() => setIsPicking(false)}
      />
    </Screen>
  );
};
