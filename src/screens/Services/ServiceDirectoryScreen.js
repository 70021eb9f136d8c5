import { useTranslation } from 'react-i18next';
import { SERVICE_CATEGORY_ICONS } from '../../components/cards';
import {
  CityButton,
  Header,
  ListGroup,
  ListRow,
  Screen,
} from '../../components/common';
import { SERVICE_CATEGORIES } from '../../constants';
import { ROUTES } from '../../navigation/routes';

export const ServiceDirectoryScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen
      header={<Header title={t('services.title')} actions={<CityButton />} />}
      scrollable
    >
      <ListGroup>
        {SERVICE_CATEGORIES.map(category => (
          <ListRow
            key={category}
            icon={SERVICE_CATEGORY_ICONS[category]}
            title={t(`enums.category.${category}`)}
            subtitle={t(`services.description.${category}`)}
            onPress={() =>
              navigation.navigate(ROUTES.ServiceProviders, { category })
            }
          />
        ))}
      </ListGroup>
    </Screen>
  );
};
