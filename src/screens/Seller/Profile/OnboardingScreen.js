import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Header, Screen, SuccessView } from '../../../components/common';
import { useCurrentUser } from '../../../features/auth/useCurrentUser';
import { useCreateFirmMutation } from '../../../features/firms/firmsApi';
import { convertValuesToBody } from '../../../features/firms/firmValues';
import {
  onboardingFinished,
  onboardingStepOpened,
  selectOnboardingStepIndex,
} from '../../../features/firms/onboardingSlice';
import { ROUTES } from '../../../navigation/routes';
import { OnboardingStep } from './OnboardingStep';
import { findFailedStepIndex, ONBOARDING_STEPS } from './onboardingSteps';

export const OnboardingScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const stepIndex = useSelector(selectOnboardingStepIndex);
  const [createFirm, { isUninitialized, isSuccess, error, reset }] =
    useCreateFirmMutation();
  // The firm may exist without a success here: its response was lost, or another phone sent it.
  const hasFirm = Boolean(useCurrentUser()?.firmId) || isSuccess;
  const isReturningSeller = hasFirm && isUninitialized;

  useEffect(() => {
    if (hasFirm) {
      dispatch(onboardingFinished());
    }
    if (isReturningSeller) {
      navigation.replace(ROUTES.SellerDashboard);
    }
  }, [dispatch, hasFirm, isReturningSeller, navigation]);

  const openNextStep = () => {
    reset();
    dispatch(onboardingStepOpened(stepIndex + 1));
  };

  const submitFirm = async values => {
    try {
      await createFirm({ newFirm: convertValuesToBody(values) }).unwrap();
    } catch (submitError) {
      const failedStepIndex = findFailedStepIndex(submitError);
      if (failedStepIndex < 0) {
        throw submitError;
      }
      dispatch(onboardingStepOpened(failedStepIndex));
    }
  };

  if (hasFirm) {
    return (
      <Screen header={<Header title={t('profile.becomeSeller')} />}>
        {!isReturningSeller && (
          <SuccessView
            title={t('profile.submittedTitle')}
            body={t('profile.submittedBody')}
            actionLabel={t('profile.openDashboard')}
            onAction={() => navigation.replace(ROUTES.SellerDashboard)}
          />
        )}
      </Screen>
    );
  }
  return (
    <OnboardingStep
      key={stepIndex}
      stepIndex={stepIndex}
      submitError={error}
      onSubmit={
        stepIndex === ONBOARDING_STEPS.length - 1 ? submitFirm : openNextStep
      }
    />
  );
};
