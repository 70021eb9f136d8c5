import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';

/** Says why the seller cannot publish, if `firm` or the optional `listing` prevents it. */
export const RestrictionNotice = ({ firm, listing }) => {
  const { t } = useTranslation();

  if (firm.status === 'suspended') {
    return <Notice tone="red" message={t('catalogue.suspended')} />;
  }
  if (listing?.status === 'hidden') {
    return (
      <Notice
        tone="red"
        icon="eye-off-outline"
        title={t('catalogue.hiddenReason', { reason: listing.hiddenReason })}
        message={t('editor.hiddenBody')}
      />
    );
  }
  if (!firm.isApproved) {
    const key = firm.status === 'rejected' ? 'rejected' : 'pending';
    return (
      <Notice
        tone="amber"
        icon="clock-outline"
        message={t(`editor.unverified.${key}`)}
      />
    );
  }
  return null;
};
