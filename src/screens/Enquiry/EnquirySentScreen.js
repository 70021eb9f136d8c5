import { useTranslation } from 'react-i18next';
import { Header, Screen, SuccessView } from '../../components/common';
import { ROUTES } from '../../navigation/routes';
import { navigateToTab } from '../../navigation/tabs';

export const EnquirySentScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen light header={<Header light />}>
      <SuccessView
        title={t('enquiries.confirmation.title')}
        body={t('enquiries.confirmation.body')}
        actionLabel={t('enquiries.confirmation.action')}
        onAction={() =>
          navigateToTab(navigation, ROUTES.Enquiries, { tab: 'sent' })
        }
      />
    </Screen>
  );
};
