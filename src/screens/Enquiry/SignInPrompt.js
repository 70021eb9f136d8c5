import { useTranslation } from 'react-i18next';
import { Header, Screen, StateView } from '../../components/common';
import { useRequireSignIn } from '../../features/auth/useRequireSignIn';

/** Stands in for any enquiry screen while nobody is signed in. */
export const SignInPrompt = ({ title }) => {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();

  return (
    <Screen scrollable header={<Header title={title} />}>
      <StateView
        icon="message-text-outline"
        title={t('enquiries.signedOut.title')}
        body={t('enquiries.signedOut.body')}
        actionLabel={t('enquiries.signedOut.action')}
        onAction={requireSignIn}
      />
    </Screen>
  );
};
