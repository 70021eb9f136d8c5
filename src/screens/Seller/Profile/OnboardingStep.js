import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useStore } from 'react-redux';
import {
  Button,
  Header,
  StepBar,
  Text,
  useBackOverride,
} from '../../../components/common';
import { applyServerError, FormScreen } from '../../../components/forms';
import { colors, spacing } from '../../../constants';
import { useCurrentUser } from '../../../features/auth/useCurrentUser';
import { convertFirmToValues } from '../../../features/firms/firmValues';
import {
  onboardingEdited,
  onboardingStepOpened,
  selectOnboardingValues,
} from '../../../features/firms/onboardingSlice';
import { findFailedStepIndex, ONBOARDING_STEPS } from './onboardingSteps';

/** A form that starts from the stored draft and stores every edit. */
const useDraftForm = () => {
  const store = useStore();
  const phone = useCurrentUser()?.phone;
  const form = useForm({
    defaultValues:
      selectOnboardingValues(store.getState()) ??
      convertFirmToValues({ phone, whatsapp: phone }),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The store freezes its payload, and the form mutates `values`.
        callback: ({ values }) =>
          store.dispatch(onboardingEdited({ ...values })),
      }),
    [form, store],
  );
  return form;
};

/** `submitError` is the API error of the last submission; the step that holds its field shows it. */
export const OnboardingStep = ({ stepIndex, submitError, onSubmit }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useDraftForm();
  const { name, Fields } = ONBOARDING_STEPS[stepIndex];
  const isLastStep = stepIndex === ONBOARDING_STEPS.length - 1;

  useEffect(() => {
    if (submitError && findFailedStepIndex(submitError) === stepIndex) {
      applyServerError(form, submitError);
    }
  }, [form, stepIndex, submitError]);

  useBackOverride(stepIndex > 0, () =>
    dispatch(onboardingStepOpened(stepIndex - 1)),
  );

  return (
    <FormScreen
      form={form}
      header={<Header title={t('profile.becomeSeller')} />}
      confirmDiscard={false}
      submitLabel={t('profile.submit')}
      onSubmit={onSubmit}
      footer={
        isLastStep ? undefined : (
          <Button
            label={t('common.continue')}
            onPress={form.handleSubmit(onSubmit)}
          />
        )
      }
    >
      <StepBar step={stepIndex + 1} stepCount={ONBOARDING_STEPS.length} />
      <View style={styles.introduction}>
        <Text variant="title" role="heading">
          {t(`profile.steps.${name}.title`)}
        </Text>
        <Text color={colors.textSecondary}>
          {t(`profile.steps.${name}.body`)}
        </Text>
      </View>
      <Fields />
    </FormScreen>
  );
};

const styles = StyleSheet.create({
  introduction: { gap: spacing.xs },
});
