import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Header,
  ListGroup,
  ListRow,
  QueryView,
  Screen,
  ScreenScrollView,
  SectionQueryView,
  Skeleton,
  SkeletonGroup,
  usePullToRefresh,
} from '../../components/common';
import { radii, sizes, spacing } from '../../constants';
import { useGetDashboardQuery } from '../../features/dashboard/dashboardApi';
import { ROUTES } from '../../navigation/routes';
import { navigateToTab } from '../../navigation/tabs';
import { useGetMyFirmQuery } from '../../store';
import { ContactChart } from './ContactChart';
import { CountTile } from './CountTile';
import { FirmBanner } from './FirmBanner';
import { FirmStateNotice } from './FirmStateNotice';
import { SmsAlertSwitch } from './SmsAlertSwitch';
import { TopListings } from './TopListings';

const REFETCH_ON_MOUNT = { refetchOnMountOrArgChange: true };

const CardsSkeleton = ({ heights }) => (
  <SkeletonGroup style={styles.skeleton}>
    {heights.map((height, index) => (
      <Skeleton
        key={index}
        height={height * sizes.control}
        radius={radii.card}
      />
    ))}
  </SkeletonGroup>
);

const DashboardContent = ({ firm, figuresQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSuspended = firm.status === 'suspended';
  // A firm that was never approved has had no buyers.
  const hasBeenApproved = Boolean(firm.approvedName);
  const openCatalogue = () => navigation.navigate(ROUTES.Catalogue);
  const openInbox = () =>
    navigateToTab(navigation, ROUTES.Enquiries, { tab: 'received' });

  const renderFigures = ({ listings, enquiries, contactDays }) => (
    <>
      <View style={styles.tiles}>
        <CountTile
          icon="layers-outline"
          title={t(
            firm.type === 'service_provider'
              ? 'dashboard.services'
              : 'dashboard.products',
          )}
          count={listings.total}
          note={
            listings.draft > 0 &&
            t('dashboard.drafts', { count: listings.draft })
          }
          onPress={openCatalogue}
        />
        <CountTile
          icon="message-text-outline"
          title={t('enquiries.title')}
          count={enquiries.total}
          note={
            enquiries.unread > 0 &&
            t('dashboard.unread', { count: enquiries.unread })
          }
          noteTone="blue"
          onPress={openInbox}
        />
      </View>
      {hasBeenApproved && <ContactChart days={contactDays} />}
    </>
  );

  return (
    <>
      <FirmBanner firm={firm} />
      <FirmStateNotice firm={firm} />
      <SectionQueryView
        query={figuresQuery}
        skeleton={<CardsSkeleton heights={[2, 3]} />}
      >
        {renderFigures}
      </SectionQueryView>
      {!isSuspended && (
        <Button
          icon="plus"
          label={t('dashboard.addListing')}
          onPress={() => navigation.navigate(ROUTES.ListingEditor)}
        />
      )}
      <ListGroup>
        <ListRow
          icon="view-grid-outline"
          title={t('dashboard.catalogue')}
          onPress={openCatalogue}
        />
        <ListRow
          icon="inbox-outline"
          title={t('dashboard.inbox')}
          onPress={openInbox}
        />
        {!isSuspended && (
          <ListRow
            icon="pencil-outline"
            title={t('contact.editFirm')}
            onPress={() => navigation.navigate(ROUTES.EditProfile)}
          />
        )}
      </ListGroup>
      <TopListings listings={figuresQuery.currentData?.topListings ?? []} />
      {hasBeenApproved && !isSuspended && <SmsAlertSwitch firm={firm} />}
    </>
  );
};

export const DashboardScreen = () => {
  const { t } = useTranslation();
  const firmQuery = useGetMyFirmQuery(undefined, REFETCH_ON_MOUNT);
  const figuresQuery = useGetDashboardQuery(undefined, REFETCH_ON_MOUNT);
  const refreshControl = usePullToRefresh(() => {
    firmQuery.refetch();
    return figuresQuery.refetch();
  });

  return (
    <Screen header={<Header title={t('dashboard.title')} />}>
      <ScreenScrollView refreshControl={refreshControl}>
        <QueryView
          query={firmQuery}
          skeleton={<CardsSkeleton heights={[2, 2, 3, 4]} />}
        >
          {firm => <DashboardContent firm={firm} figuresQuery={figuresQuery} />}
        </QueryView>
      </ScreenScrollView>
    </Screen>
  );
};

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.gridGap },
});
