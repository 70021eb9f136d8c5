import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { Screen, StateView } from '../common';

const CrashScreen = ({ resetErrorBoundary }) => {
  const { t } = useTranslation();

  return (
    <Screen>
      <StatusBar barStyle="dark-content" />
      <StateView
        icon="alert-circle-outline"
        tone="red"
        title={t('common.states.crashTitle')}
        body={t('common.states.crashBody')}
        actionLabel={t('common.states.crashAction')}
        onAction={resetErrorBoundary}
      />
    </Screen>
  );
};

/** Catches a render error. Its action remounts the children; the store is kept. */
export const CrashBoundary = ({ children }) => (
  <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
);
