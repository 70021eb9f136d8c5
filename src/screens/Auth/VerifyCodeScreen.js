import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import {
  Button,
  Notice,
  OfflineHint,
  Text,
  Touchable,
} from '../../components/common';
import { showToast } from '../../components/modals';
import { colors, spacing } from '../../constants';
import { formatPhoneNumber } from '../../features/auth/phone';
import { startSession } from '../../features/auth/session';
import {
  CODE_LENGTH,
  useCodeVerification,
} from '../../features/auth/useCodeVerification';
import { ROUTES } from '../../navigation/routes';
import { getErrorMessage } from '../../utils';
import { AuthLayout } from './AuthLayout';
import { CodeInput } from './CodeInput';

const SIGN_IN_ROUTES = [ROUTES.SignIn, ROUTES.VerifyCode];

const formatCountdown = seconds =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

const Recipient = ({ phone, onChange }) => {
  const { t } = useTranslation();
  return (
    <View style={styles.recipient}>
      <Text color={colors.textSecondary} align="center">
        {t('auth.sentTo', { phone: formatPhoneNumber(phone) })}
      </Text>
      <Touchable
        label={t('auth.changeNumber')}
        onPress={onChange}
        style={styles.change}
      >
        <Text variant="label" color={colors.primary}>
          {t('auth.change')}
        </Text>
      </Touchable>
    </View>
  );
};

export const VerifyCodeScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  const finishSignIn = useCallback(
    session => {
      dispatch(startSession(session));
      const { routes } = navigation.getState();
      const screenCount = routes.filter(({ name }) =>
        SIGN_IN_ROUTES.includes(name),
      ).length;
      if (screenCount > 0) {
        navigation.pop(screenCount);
      }
    },
    [dispatch, navigation],
  );
  const {
    code,
    error,
    isCodeVoid,
    isResending,
    isVerifying,
    resendWaitSeconds,
    enterCode,
    resendCode,
  } = useCodeVerification({ ...route.params, onVerified: finishSignIn });

  const resend = async () => {
    if (await resendCode()) {
      showToast(t('auth.codeResent'));
    }
  };
  const errorNotice = error && (
    <Notice tone="red" message={getErrorMessage(error)} />
  );

  return (
    <AuthLayout
      title={t('auth.codeTitle')}
      subtitle={
        <Recipient
          phone={route.params.phone}
          onChange={() => navigation.goBack()}
        />
      }
    >
      {isCodeVoid ? (
        <>
          {errorNotice}
          <Button
            label={t('auth.requestNewCode')}
            loading={isResending}
            requiresNetwork
            onPress={resend}
          />
        </>
      ) : (
        <>
          <CodeInput
            label={t('auth.codeLabel')}
            value={code}
            hasError={error?.code === 'code_invalid'}
            onChangeText={text => !isVerifying && enterCode(text)}
          />
          {errorNotice}
          <View style={styles.actions}>
            <Button
              label={t('auth.verify')}
              disabled={code.length < CODE_LENGTH}
              loading={isVerifying}
              requiresNetwork
              onPress={() => enterCode(code)}
            />
            <Button
              variant="text"
              label={
                resendWaitSeconds > 0
                  ? t('auth.resendIn', {
                      time: formatCountdown(resendWaitSeconds),
                    })
                  : t('auth.resend')
              }
              disabled={resendWaitSeconds > 0}
              loading={isResending}
              requiresNetwork
              onPress={resend}
            />
          </View>
        </>
      )}
      <OfflineHint />
    </AuthLayout>
  );
};

const styles = StyleSheet.create({
  recipient: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xs,
  },
  change: { justifyContent: 'center', marginVertical: -spacing.sm },
  actions: { gap: spacing.xs },
});
