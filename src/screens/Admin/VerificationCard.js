import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  ListRow,
  Notice,
  OfflineHint,
  RemoteImage,
  Text,
} from '../../components/common';
import { showErrorToast, showToast } from '../../components/modals';
import { StateMismatchNotice } from '../../components/trust';
import { colors, radii, sizes, spacing } from '../../constants';
import { formatPhoneNumber } from '../../features/auth/phone';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { getCityName } from '../../features/city/cities';
import { useApproveFirmMutation } from '../../features/moderation/moderationApi';
import { ROUTES } from '../../navigation/routes';
import { formatRelativeTime, joinDetails } from '../../utils';
import { GstinBox } from './GstinBox';

const CertificateRow = ({ url }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return url ? (
    <ListRow
      leading={<RemoteImage url={url} style={styles.certificate} />}
      title={t('admin.verifications.viewCertificate')}
      onPress={() =>
        navigation.navigate(ROUTES.ImageViewer, {
          urls: [url],
          initialIndex: 0,
        })
      }
      style={styles.row}
    />
  ) : (
    <Text variant="caption" color={colors.textSecondary}>
      {t('admin.verifications.noCertificate')}
    </Text>
  );
};

const DecisionButtons = ({ firm, onReject }) => {
  const { t } = useTranslation();
  const [approveFirm, { isLoading }] = useApproveFirmMutation();

  const handleApprove = () =>
    approveFirm({
      firmId: firm.id,
      approval: { name: firm.name, gstin: firm.gstin },
    })
      .unwrap()
      .then(() => showToast(t('admin.actions.approve_firm')), showErrorToast);

  return (
    <>
      <OfflineHint />
      <ButtonRow>
        <Button
          label={t('admin.verifications.reject')}
          variant="dangerOutline"
          compact
          requiresNetwork
          disabled={isLoading}
          onPress={onReject}
        />
        <Button
          label={t('admin.verifications.approve')}
          compact
          requiresNetwork
          loading={isLoading}
          onPress={handleApprove}
        />
      </ButtonRow>
    </>
  );
};

export const VerificationCard = ({ firm, onReject }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const address = [
    firm.addressLine,
    getCityName(firm.city),
    t(`enums.state.${firm.state}`),
  ];

  return (
    <Card role="group" aria-label={firm.name} style={styles.card}>
      <ListRow
        leading={<Avatar name={firm.name} url={firm.logoUrl} />}
        title={firm.name}
        subtitle={joinDetails([
          t(`enums.firmType.${firm.type}`),
          formatRelativeTime(firm.submittedAt),
        ])}
        style={styles.row}
      />
      {firm.isApproved && (
        <Notice
          tone="blue"
          icon="pencil-outline"
          title={t('admin.verifications.changeOf')}
          message={joinDetails([
            firm.approvedName !== firm.name && firm.approvedName,
            firm.approvedGstin !== firm.gstin && firm.approvedGstin,
          ])}
        />
      )}
      <GstinBox gstin={firm.gstin} />
      <StateMismatchNotice gstin={firm.gstin} stateCode={firm.state} />
      <Text selectable>
        {address.join(', ')}
        {'\n'}
        {formatPhoneNumber(firm.phone)}
      </Text>
      <CertificateRow url={firm.certificateUrl} />
      {firm.id === user?.firmId ? (
        <Notice tone="grey" message={t('errors.own_firm_review')} />
      ) : (
        <DecisionButtons firm={firm} onReject={onReject} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { padding: 0 },
  certificate: {
    width: sizes.control,
    height: sizes.thumbnail,
    borderRadius: radii.thumbnail,
  },
});
