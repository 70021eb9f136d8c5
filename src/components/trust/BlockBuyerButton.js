import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../common';
import { BlockDialog } from './BlockDialog';

/** A header action of a received enquiry. Blocking hides the enquiry, so it leaves the screen. */
export const BlockBuyerButton = ({ enquiryId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);

  const handleBlocked = () => {
    setIsConfirming(false);
    navigation.goBack();
  };

  return (
    <>
      <IconButton
        variant="header"
        icon="account-cancel-outline"
        label={t('trust.blockBuyer.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <BlockDialog
          enquiryId={enquiryId}
          onClose={() => setIsConfirming(false)}
          onBlocked={handleBlocked}
        />
      )}
    </>
  );
};
