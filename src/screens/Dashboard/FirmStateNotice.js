import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/common';
import { getFirmState } from '../../features/dashboard/firmState';
import { ROUTES } from '../../navigation/routes';
import { VerificationSteps } from './VerificationSteps';

/** Explains every state but `verified`, with the moderator's reason and the next action. */
export const FirmStateNotice = ({ firm }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = getFirmState(firm);
  const editProfile = () => navigation.navigate(ROUTES.EditProfile);
  const openGrievancePage = () =>
    navigation.navigate(ROUTES.LegalDocument, { documentName: 'grievance' });

  if (state === 'verified') {
    return null;
  }
  if (state === 'pending') {
    return <VerificationSteps firm={firm} />;
  }

  const { tone, reason, onAction } = {
    changeUnderReview: { tone: 'amber' },
    changeRejected: {
      tone: 'amber',
      reason: firm.rejectReason,
      onAction: editProfile,
    },
    rejected: { tone: 'red', reason: firm.rejectReason, onAction: editProfile },
    suspended: {
      tone: 'red',
      reason: firm.suspensionReason,
      onAction: openGrievancePage,
    },
  }[state];
  const body = t(`dashboard.${state}.body`, {
    approvedName: firm.approvedName,
  });

  return (
    <Notice
      tone={tone}
      title={t(`dashboard.${state}.title`)}
      message={
        reason ? `${t('dashboard.reason', { reason })}\n\n${body}` : body
      }
      actionLabel={onAction && t(`dashboard.${state}.action`)}
      onAction={onAction}
    />
  );
};
