import { useCallback, useEffect, useState } from 'react';
import { useDevice } from '../../components/providers/DeviceContext';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../store';
import { normalizeDigits } from '../../utils';
import { useCountdown } from './useCountdown';

export const CODE_LENGTH = 6;

/** After these errors, no further attempt with the same code can succeed. */
const VOID_CODE_ERRORS = ['code_expired', 'code_locked'];

const getDeadlineMs = seconds => Date.now() + seconds * 1000;

/**
 * Holds the state of code entry. A complete code, typed or read from the SMS, is
 * verified at once. `onVerified(session)` must be a stable function.
 */
export const useCodeVerification = ({
  phone,
  resendAfterSeconds,
  onVerified,
}) => {
  const { smsCode } = useDevice();
  const [verifyCode, { isLoading: isVerifying }] = useVerifyCodeMutation();
  const [sendCode, { isLoading: isResending }] = useSendCodeMutation();
  const [code, setCode] = useState('');
  const [error, setError] = useState(null);
  const [isCodeVoid, setIsCodeVoid] = useState(false);
  const [resendDeadlineMs, setResendDeadlineMs] = useState(() =>
    getDeadlineMs(resendAfterSeconds),
  );

  const enterCode = useCallback(
    async text => {
      const digits = normalizeDigits(text)
        .replace(/\D/g, '')
        .slice(0, CODE_LENGTH);
      setCode(digits);
      setError(null);
      if (digits.length < CODE_LENGTH) {
        return;
      }
      const result = await verifyCode({
        verifyCodeRequest: { phone, code: digits },
      });
      if (result.data) {
        onVerified(result.data);
        return;
      }
      setError(result.error);
      setIsCodeVoid(VOID_CODE_ERRORS.includes(result.error.code));
      // A code that the server did not check is kept for another attempt.
      if (result.error.code?.startsWith('code_')) {
        setCode('');
      }
    },
    [onVerified, phone, verifyCode],
  );

  // Each send changes the deadline, and needs its own SMS subscription.
  useEffect(
    () => smsCode.subscribe(enterCode),
    [smsCode, enterCode, resendDeadlineMs],
  );

  /** Resolves to whether a code was sent. */
  const resendCode = async () => {
    const result = await sendCode({ sendCodeRequest: { phone } });
    setError(result.error);
    if (result.data) {
      setCode('');
      setIsCodeVoid(false);
      setResendDeadlineMs(getDeadlineMs(result.data.resendAfterSeconds));
    }
    return Boolean(result.data);
  };

  return {
    code,
    error,
    isCodeVoid,
    isResending,
    isVerifying,
    resendWaitSeconds: useCountdown(resendDeadlineMs),
    enterCode,
    resendCode,
  };
};
