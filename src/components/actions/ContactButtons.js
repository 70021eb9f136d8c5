import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { useFirmContact } from '../../features/contact/useFirmContact';
import { ROUTES } from '../../navigation/routes';
import { Button, OfflineHint } from '../common';
import { BlockGuard } from '../trust';

/** Below this width, in points at the default text size, three labels do not fit side by side. */
const MIN_LABELLED_WIDTH = 350;

const OwnerButton = ({ listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = () =>
    listing
      ? navigation.navigate(ROUTES.ListingEditor, { listingId: listing.id })
      : navigation.navigate(ROUTES.EditProfile);

  return (
    <Button
      variant="outline"
      icon="pencil-outline"
      label={t(listing ? 'contact.editListing' : 'contact.editFirm')}
      onPress={openEditor}
    />
  );
};

/** The footer of a listing or firm: Call, WhatsApp and Enquire, or Edit for its owner. */
export const ContactButtons = ({ firm, listing }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const { callFirm, messageFirm } = useFirmContact({ firm, listing });
  const { width, fontScale } = useWindowDimensions();
  const sharedProps = {
    variant: 'outline',
    iconOnly: width / fontScale < MIN_LABELLED_WIDTH,
    style: styles.button,
  };

  const handleEnquire = () =>
    requireSignIn(({ firmId }) => {
      if (firmId !== firm.id) {
        navigation.navigate(ROUTES.EnquiryForm, {
          firmId: firm.id,
          listingId: listing?.id,
        });
      }
    });

  if (user?.firmId === firm.id) {
    return <OwnerButton listing={listing} />;
  }
  return (
    <BlockGuard firmId={firm.id}>
      <OfflineHint message={t('contact.offline')} />
      <View style={styles.row}>
        <Button
          icon="phone"
          label={t('contact.call')}
          onPress={callFirm}
          {...sharedProps}
        />
        {Boolean(firm.whatsapp) && (
          <Button
            icon="whatsapp"
            label={t('contact.whatsapp')}
            onPress={messageFirm}
            {...sharedProps}
          />
        )}
        <Button
          label={t('contact.enquire')}
          requiresNetwork
          onPress={handleEnquire}
          style={[styles.button, styles.enquire]}
        />
      </View>
    </BlockGuard>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, gap: spacing.xs, paddingHorizontal: spacing.gridGap },
  enquire: { flexGrow: 3 },
});
