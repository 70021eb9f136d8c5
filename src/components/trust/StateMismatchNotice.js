import { useTranslation } from 'react-i18next';
import { getGstinStateCode } from '../../features/firms/gstin';
import { Notice } from '../common';

/** Warns when the GSTIN was issued in another state than the firm's. */
export const StateMismatchNotice = ({ gstin, stateCode }) => {
  const { t } = useTranslation();
  if (!gstin || !stateCode || getGstinStateCode(gstin) === stateCode) {
    return null;
  }

  return (
    <Notice
      tone="amber"
      message={t('trust.stateMismatch', {
        gstinState: t(`enums.state.${getGstinStateCode(gstin)}`),
        firmState: t(`enums.state.${stateCode}`),
      })}
    />
  );
};
