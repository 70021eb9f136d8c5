import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProductGrid, ProductGridSkeleton } from '../../components/cards';
import {
  Notice,
  SectionHeader,
  SectionQueryView,
} from '../../components/common';
import { ScopeSuggestions } from '../../components/filters';
import { spacing } from '../../constants';
import { pickDeliveredListings } from '../../features/browse/deliveredListings';
import { translateForCity } from '../../features/city/scope';
import { useCityId } from '../../features/city/useCityId';
import { ROUTES } from '../../navigation/routes';
import { getPagedItems } from '../../store';

/** Few enough thumbnails to keep the first launch light on a slow connection. */
export const SECTION_PRODUCT_COUNT = 4;

const NoRecentProducts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityId = useCityId();

  if (!cityId) {
    return (
      <Notice
        title={t('products.emptyTitle')}
        message={t('products.emptyBody')}
      />
    );
  }
  return (
    <View style={styles.empty}>
      <Notice
        title={translateForCity('home.emptyTitle', cityId)}
        message={t('home.emptyBody')}
      />
      <ScopeSuggestions
        scope="city"
        onChange={scope => navigation.navigate(ROUTES.ProductList, { scope })}
      />
    </View>
  );
};

export const RecentProducts = ({ query, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityId = useCityId();
  const listings = getPagedItems(query.currentData);

  return (
    <View style={style}>
      <SectionHeader
        title={
          cityId
            ? translateForCity('home.newInCity', cityId)
            : t('home.newInIndia')
        }
        actionLabel={t('common.seeAll')}
        onAction={
          listings.length > 0
            ? () => navigation.navigate(ROUTES.ProductList)
            : undefined
        }
      />
      <SectionQueryView
        query={query}
        skeleton={<ProductGridSkeleton cardCount={SECTION_PRODUCT_COUNT} />}
      >
        {() =>
          listings.length > 0 ? (
            <ProductGrid listings={listings} />
          ) : (
            <NoRecentProducts />
          )
        }
      </SectionQueryView>
    </View>
  );
};

/** Products delivered to the buyer's state, apart from `shownListings`. */
export const DeliveredProducts = ({ query, shownListings, style }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cityId = useCityId();
  const listings = pickDeliveredListings(getPagedItems(query.currentData), {
    cityId,
    shownListings,
  }).slice(0, SECTION_PRODUCT_COUNT);

  if (query.currentData && listings.length === 0) {
    return null;
  }
  return (
    <View style={style}>
      <SectionHeader
        title={translateForCity('home.deliveredToCity', cityId)}
        actionLabel={t('common.seeAll')}
        onAction={() =>
          navigation.navigate(ROUTES.ProductList, { scope: 'delivery_state' })
        }
      />
      <SectionQueryView
        query={query}
        skeleton={<ProductGridSkeleton cardCount={2} />}
      >
        {() => <ProductGrid listings={listings} />}
      </SectionQueryView>
    </View>
  );
};

const styles = StyleSheet.create({
  empty: { gap: spacing.gridGap },
});
