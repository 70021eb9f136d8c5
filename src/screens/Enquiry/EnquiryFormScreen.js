import { useTranslation } from 'react-i18next';
import { Header, QueryView, Screen } from '../../components/common';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useGetFirmQuery, useGetListingQuery } from '../../store';
import { EnquiryForm } from './EnquiryForm';
import { EnquirySkeleton } from './EnquirySkeleton';
import { SignInPrompt } from './SignInPrompt';

export const EnquiryFormScreen = ({ route }) => {
  const { firmId, listingId } = route.params ?? {};
  const { t } = useTranslation();
  const user = useCurrentUser();
  const listingQuery = useGetListingQuery(
    { id: listingId },
    { skip: !listingId },
  );
  const firmQuery = useGetFirmQuery(
    { id: firmId },
    { skip: Boolean(listingId) },
  );
  const query = listingId ? listingQuery : firmQuery;
  const title = t('enquiries.form.title');

  if (!user) {
    return <SignInPrompt title={title} />;
  }
  // Once open, the form and its text stay even if the listing is withdrawn; sending reports that.
  if (!query.currentData) {
    return (
      <Screen header={<Header title={title} />}>
        <QueryView query={query} skeleton={<EnquirySkeleton />} />
      </Screen>
    );
  }
  const listing = listingQuery.currentData;
  return (
    <EnquiryForm
      user={user}
      firm={listing?.firm ?? firmQuery.currentData}
      listing={listing}
    />
  );
};
