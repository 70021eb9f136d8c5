import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ContactButtons, ShareButton } from '../../components/actions';
import { ProductCard, ProductGridSkeleton } from '../../components/cards';
import {
  getQueryState,
  Header,
  PagedList,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  StateView,
} from '../../components/common';
import { TrustActions } from '../../components/trust';
import { radii, sizes, spacing } from '../../constants';
import { useGetListingPagesInfiniteQuery } from '../../features/browse/browseApi';
import { ROUTES } from '../../navigation/routes';
import { getPagedItems, useGetFirmQuery } from '../../store';
import { FirmServices } from './FirmServices';
import { FirmSummary } from './FirmSummary';

const SERVICE_PAGE_SIZE = 5;

const FirmSkeleton = () => (
  <SkeletonGroup style={styles.skeleton}>
    <Skeleton height={2 * sizes.control} radius={radii.banner} />
    <Skeleton height={2 * sizes.control} radius={radii.card} />
    <Skeleton height={3 * sizes.control} radius={radii.card} />
  </SkeletonGroup>
);

export const FirmProfileScreen = ({ navigation, route }) => {
  const { firmId } = route.params;
  const { t } = useTranslation();
  const firmQuery = useGetFirmQuery(
    { id: firmId },
    { refetchOnMountOrArgChange: true },
  );
  const productQuery = useGetListingPagesInfiniteQuery({
    firmId,
    kind: 'product',
  });
  const serviceQuery = useGetListingPagesInfiniteQuery({
    firmId,
    kind: 'service',
    limit: SERVICE_PAGE_SIZE,
  });
  const loadedFirm =
    getQueryState(firmQuery) === 'loaded' && firmQuery.currentData;
  const hasProducts = getPagedItems(productQuery.currentData).length > 0;
  const hasNoServices =
    serviceQuery.isSuccess &&
    getPagedItems(serviceQuery.currentData).length === 0;

  const refetchAll = () => {
    firmQuery.refetch();
    serviceQuery.refetch();
    return productQuery.refetch();
  };

  return (
    <Screen
      header={
        <Header
          title={t('firms.profileTitle')}
          actions={
            loadedFirm && (
              <>
                <ShareButton variant="header" firm={loadedFirm} />
                <TrustActions firmId={firmId} inHeader />
              </>
            )
          }
        />
      }
      footer={loadedFirm && <ContactButtons firm={loadedFirm} />}
    >
      <QueryView query={firmQuery} skeleton={<FirmSkeleton />}>
        {firm => (
          <PagedList
            query={{ ...productQuery, refetch: refetchAll }}
            numColumns={2}
            renderItem={({ item }) => <ProductCard listing={item} />}
            skeleton={<ProductGridSkeleton cardCount={2} />}
            header={
              <>
                <FirmSummary firm={firm} />
                <FirmServices query={serviceQuery} />
                {hasProducts && (
                  <SectionHeader
                    title={t('firms.products')}
                    actionLabel={t('firms.filter')}
                    onAction={() =>
                      navigation.navigate(ROUTES.ProductList, { firmId })
                    }
                    style={styles.productsHeader}
                  />
                )}
              </>
            }
            empty={
              hasNoServices && (
                <StateView
                  icon="layers-outline"
                  title={t('firms.noListingsTitle')}
                  body={t('firms.noListingsBody')}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.gridGap, padding: spacing.gutter },
  productsHeader: { marginTop: spacing.xs, marginBottom: -spacing.gridGap },
});
