import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { Button, OfflineHint, Text } from '../../components/common';
import {
  createParseValidator,
  createSubmitHandler,
  FormError,
  TextField,
} from '../../components/forms';
import { colors } from '../../constants';
import {
  selectIsSessionExpired,
  signedOut,
} from '../../features/auth/authSlice';
import { parseMobileNumber } from '../../features/auth/phone';
import { useCurrentUser } from '../../features/auth/useCurrentUser';
import { ROUTES } from '../../navigation/routes';
import { useSendCodeMutation } from '../../store';
import { AuthLayout } from './AuthLayout';
import { LegalLinks } from './LegalLinks';

const PHONE_RULES = { validate: createParseValidator(parseMobileNumber) };

/** Leaving sign-in without renewing an expired session signs the user out. */
const useSignOutOnDismiss = navigation => {
  const store = useStore();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (selectIsSessionExpired(store.getState())) {
          store.dispatch(signedOut());
        }
      }),
    [navigation, store],
  );
};

export const SignInScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const isSessionExpired = useSelector(selectIsSessionExpired);
  const [sendCode] = useSendCodeMutation();
  const form = useForm({
    defaultValues: { phone: user?.phone.replace('+91', '') ?? '' },
  });
  useSignOutOnDismiss(navigation);

  const submit = createSubmitHandler(form, async values => {
    const { phone } = parseMobileNumber(values.phone);
    const { resendAfterSeconds } = await sendCode({
      sendCodeRequest: { phone },
    }).unwrap();
    if (navigation.isFocused()) {
      navigation.navigate(ROUTES.VerifyCode, { phone, resendAfterSeconds });
    }
  });

  return (
    <AuthLayout
      title={t(isSessionExpired ? 'auth.expiredTitle' : 'auth.title')}
      subtitle={
        <Text color={colors.textSecondary} align="center">
          {t(isSessionExpired ? 'auth.expiredSubtitle' : 'auth.subtitle')}
        </Text>
      }
    >
      <TextField
        name="phone"
        control={form.control}
        rules={PHONE_RULES}
        label={t('auth.phoneLabel')}
        prefix="+91"
        autoComplete="tel"
        autoFocus
        inputMode="tel"
        onSubmitEditing={submit}
      />
      <FormError control={form.control} />
      <Button
        label={t('auth.sendCode')}
        loading={form.formState.isSubmitting}
        requiresNetwork
        onPress={submit}
      />
      <OfflineHint />
      <LegalLinks />
    </AuthLayout>
  );
};
