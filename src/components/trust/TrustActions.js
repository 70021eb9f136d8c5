import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';
import { useFirmBlock } from '../../features/blocks/useFirmBlock';
import { Button, IconButton } from '../common';
import { BlockDialog } from './BlockDialog';
import { ReportSheet } from './ReportSheet';

const HeaderAction = props => <IconButton variant="header" {...props} />;

const TextAction = props => <Button variant="text" compact {...props} />;

/** Report and Block, for the listing `listingId` or else for the firm. The owner sees neither. */
export const TrustActions = ({ firmId, listingId, inHeader = false }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const block = useFirmBlock(firmId);
  const [openModal, setOpenModal] = useState(null);
  const Action = inHeader ? HeaderAction : TextAction;

  const closeModal = () => setOpenModal(null);

  if (user?.firmId === firmId) {
    return null;
  }
  return (
    <View style={[styles.actions, !inHeader && styles.wrapped]}>
      <Action
        icon="flag-outline"
        label={t('trust.report.action')}
        onPress={() => requireSignIn(() => setOpenModal('report'))}
      />
      {!block && (
        <Action
          icon="cancel"
          label={t('trust.blockFirm.action')}
          onPress={() => requireSignIn(() => setOpenModal('block'))}
        />
      )}
      <ReportSheet
        visible={openModal === 'report'}
        targetType={listingId ? 'listing' : 'firm'}
        targetId={listingId ?? firmId}
        onClose={closeModal}
      />
      {openModal === 'block' && (
        <BlockDialog firmId={firmId} onClose={closeModal} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'center' },
  wrapped: { flexWrap: 'wrap' },
});
