import { useTranslation } from 'react-i18next';
import { StatusChip } from '../common';

export const VerifiedChip = ({ style }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      tone="green"
      icon="check-decagram"
      label={t('common.gstVerified')}
      style={style}
    />
  );
};
