import { useTranslation } from 'react-i18next';
import { CategoryTile } from '../../components/cards';
import {
  Grid,
  Header,
  ListGroup,
  ListRow,
  Screen,
} from '../../components/common';
import { PRODUCT_CATEGORIES } from '../../constants';
import { ROUTES } from '../../navigation/routes';

export const CategoriesScreen = ({ navigation }) => {
  const { t } = useTranslation();

  return (
    <Screen header={<Header title={t('home.categoriesTitle')} />} scrollable>
      <Grid>
        {PRODUCT_CATEGORIES.map(category => (
          <CategoryTile key={category} category={category} />
        ))}
      </Grid>
      <ListGroup>
        <ListRow
          icon="view-grid-outline"
          title={t('home.allProducts')}
          subtitle={t('home.allProductsSubtitle')}
          onPress={() => navigation.navigate(ROUTES.ProductList)}
        />
        <ListRow
          icon="crane"
          title={t('home.services')}
          subtitle={t('home.servicesSubtitle')}
          onPress={() => navigation.navigate(ROUTES.ServiceDirectory)}
        />
      </ListGroup>
    </Screen>
  );
};
