import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Header,
  Notice,
  QueryView,
  Screen,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
} from '../../../components/common';
import { FormScreen } from '../../../components/forms';
import { showToast } from '../../../components/modals';
import { radii, sizes, spacing } from '../../../constants';
import { useUpdateFirmMutation } from '../../../features/firms/firmsApi';
import {
  needsReview,
  convertValuesToBody,
  convertFirmToValues,
} from '../../../features/firms/firmValues';
import { useGetMyFirmQuery } from '../../../store';
import { ContactFields } from './ContactFields';
import { IdentityFields } from './IdentityFields';
import { PresentationFields } from './PresentationFields';

const SKELETON_FIELD_COUNT = 5;

const FormSkeleton = () => (
  <SkeletonGroup style={styles.skeleton}>
    {Array.from({ length: SKELETON_FIELD_COUNT }, (_, index) => [
      <Skeleton
        key={`label-${index}`}
        width="30%"
        style={styles.skeletonLabel}
      />,
      <Skeleton
        key={`input-${index}`}
        height={sizes.control}
        radius={radii.field}
      />,
    ])}
  </SkeletonGroup>
);

const StatusNotice = ({ firm }) => {
  const { t } = useTranslation();

  if (firm.status === 'suspended') {
    return (
      <Notice
        tone="red"
        title={t('profile.suspendedTitle')}
        message={firm.suspensionReason}
      />
    );
  }
  if (firm.status === 'rejected') {
    return (
      <Notice
        tone="red"
        title={t('profile.rejectedTitle')}
        message={firm.rejectReason}
      />
    );
  }
  return firm.rejectReason ? (
    <Notice
      tone="amber"
      title={t('profile.changeRejectedTitle')}
      message={firm.rejectReason}
    />
  ) : null;
};

const ProfileForm = ({ firm, header }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateFirm] = useUpdateFirmMutation();
  const form = useForm({ defaultValues: convertFirmToValues(firm) });
  const [name, gstin] = useWatch({
    control: form.control,
    name: ['name', 'gstin'],
  });
  const isSuspended = firm.status === 'suspended';
  const isReviewed = needsReview(firm, { name, gstin });
  const saveLabel = t(isReviewed ? 'profile.saveAndReview' : 'common.save');
  const submitLabel =
    firm.status === 'rejected' ? t('profile.resubmit') : saveLabel;

  const saveProfile = async values => {
    const savedFirm = await updateFirm({
      id: firm.id,
      firmChanges: convertValuesToBody(values),
    }).unwrap();
    showToast(
      t(
        savedFirm.status === 'verified'
          ? 'profile.saved'
          : 'profile.submittedTitle',
      ),
    );
    navigation.goBack();
  };

  return (
    <FormScreen
      form={form}
      header={header}
      submitLabel={!isSuspended && submitLabel}
      onSubmit={saveProfile}
    >
      <StatusNotice firm={firm} />
      <IdentityFields disabled={isSuspended} />
      {isReviewed && <Notice tone="blue" message={t('profile.reviewNotice')} />}
      <SectionHeader
        title={t('profile.steps.contact.title')}
        style={styles.section}
      />
      <ContactFields disabled={isSuspended} />
      <SectionHeader
        title={t('profile.presentationTitle')}
        style={styles.section}
      />
      <PresentationFields disabled={isSuspended} />
    </FormScreen>
  );
};

export const EditProfileScreen = () => {
  const { t } = useTranslation();
  const query = useGetMyFirmQuery();
  const header = <Header title={t('profile.editTitle')} />;

  return query.currentData ? (
    <ProfileForm firm={query.currentData} header={header} />
  ) : (
    <Screen header={header}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { marginBottom: -spacing.sm },
  skeleton: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  skeletonLabel: { marginTop: spacing.md },
});
