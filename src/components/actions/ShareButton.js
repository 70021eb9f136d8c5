import { useTranslation } from 'react-i18next';
import { getCityName } from '../../features/city/cities';
import { buildShareUrl } from '../../features/contact/shareUrl';
import { formatPrice, joinDetails } from '../../utils';
import { IconButton } from '../common';
import { showToast } from '../modals';
import { useDevice } from '../providers/DeviceContext';

/** Shares the link of `listing`, or of `firm` without one. Other props go to the IconButton. */
export const ShareButton = ({ firm, listing, ...props }) => {
  const { t } = useTranslation();
  const { share } = useDevice();

  const handlePress = async () => {
    const title = listing?.title ?? firm.name;
    const { status } = await share.shareLink({
      title,
      message: joinDetails([
        title,
        listing ? formatPrice(listing) : getCityName(firm.city),
      ]),
      url: buildShareUrl({ firm, listing }),
    });
    if (status === 'failed') {
      showToast(t('contact.shareFailed'), 'error');
    }
  };

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('contact.share')}
      onPress={handlePress}
      {...props}
    />
  );
};
