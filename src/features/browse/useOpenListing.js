import { StackActions, useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../navigation/routes';

/** Returns `openListing(listingId)`, which pushes a screen even when called from another listing. */
export const useOpenListing = () => {
  const navigation = useNavigation();
  return listingId =>
    navigation.dispatch(StackActions.push(ROUTES.ListingDetail, { listingId }));
};
