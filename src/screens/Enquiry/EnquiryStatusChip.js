import { useTranslation } from 'react-i18next';
import { StatusChip } from '../../components/common';

const TONES_BY_STATUS = { new: 'blue', read: 'amber', responded: 'green' };

/** To its buyer, a new enquiry is "Sent". */
export const getStatusKey = (status, isReceived) =>
  `enquiries.status.${status === 'new' && !isReceived ? 'sent' : status}`;

export const EnquiryStatusChip = ({ status, isReceived }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(getStatusKey(status, isReceived))}
      tone={TONES_BY_STATUS[status]}
    />
  );
};
