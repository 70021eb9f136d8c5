import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { CategoryTile } from '../../components/cards';
import {
  Button,
  Grid,
  ListGroup,
  ListRow,
  Screen,
  ScreenScrollView,
  SectionHeader,
  usePullToRefresh,
} from '../../components/common';
import { spacing, STONE_CATEGORIES } from '../../constants';
import { useGetListingPagesInfiniteQuery } from '../../features/browse/browseApi';
import { selectIsCityChosen } from '../../features/city/citySlice';
import { getScopeParams } from '../../features/city/scope';
import { useCityDetection } from '../../features/city/useCityDetection';
import { useCityId } from '../../features/city/useCityId';
import { ROUTES } from '../../navigation/routes';
import { getPagedItems } from '../../store';
import { VisualizerBanner } from '../Visualizer/VisualizerBanner';
import { HomeHeader } from './HomeHeader';
import {
  DeliveredProducts,
  RecentProducts,
  SECTION_PRODUCT_COUNT,
} from './ProductSections';

export const HomeScreen = ({ navigation }) => {
  useCityDetection();
  const { t } = useTranslation();
  const cityId = useCityId();
  const isCityChosen = useSelector(selectIsCityChosen);
  const recentQuery = useGetListingPagesInfiniteQuery({
    kind: 'product',
    limit: SECTION_PRODUCT_COUNT,
    ...getScopeParams(cityId, 'city'),
  });
  const deliveredQuery = useGetListingPagesInfiniteQuery(
    cityId
      ? { kind: 'product', ...getScopeParams(cityId, 'delivery_state') }
      : skipToken,
  );
  const refreshControl = usePullToRefresh(() => {
    if (cityId) {
      deliveredQuery.refetch();
    }
    return recentQuery.refetch();
  });

  return (
    <Screen header={<HomeHeader />}>
      <ScreenScrollView
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <VisualizerBanner />
        <View style={styles.section}>
          <SectionHeader
            title={t('home.shopByStone')}
            actionLabel={t('common.seeAll')}
            onAction={() => navigation.navigate(ROUTES.Categories)}
          />
          <Grid columnCount={3}>
            {STONE_CATEGORIES.map(category => (
              <CategoryTile key={category} category={category} />
            ))}
          </Grid>
        </View>
        <ListGroup>
          <ListRow
            icon="crane"
            title={t('home.services')}
            subtitle={t('home.servicesSubtitle')}
            onPress={() => navigation.navigate(ROUTES.ServiceDirectory)}
          />
          {!isCityChosen && (
            <ListRow
              icon="map-marker-outline"
              title={t('home.chooseCity')}
              subtitle={t('home.chooseCitySubtitle')}
              onPress={() => navigation.navigate(ROUTES.CityPicker)}
            />
          )}
        </ListGroup>
        <RecentProducts query={recentQuery} style={styles.section} />
        {cityId && (
          <DeliveredProducts
            query={deliveredQuery}
            shownListings={getPagedItems(recentQuery.currentData)}
            style={styles.section}
          />
        )}
        <Button
          variant="outline"
          label={t('home.browseAll')}
          onPress={() => navigation.navigate(ROUTES.ProductList)}
        />
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  // A section header is as tall as a touch target, which includes its own top spacing.
  section: { marginTop: -spacing.sm },
});
