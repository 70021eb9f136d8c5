import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  PRODUCT_CATEGORY_IMAGES,
  SERVICE_CATEGORY_ICONS,
} from '../../components/cards';
import { ListGroup, ListRow } from '../../components/common';
import { radii, sizes } from '../../constants';
import { ROUTES } from '../../navigation/routes';

export const CategoryRow = ({ category: { id, kind }, onOpen }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isService = kind === 'service';

  const handlePress = () => {
    onOpen();
    navigation.navigate(
      isService ? ROUTES.ServiceProviders : ROUTES.ProductList,
      { category: id },
    );
  };

  return (
    <ListGroup>
      <ListRow
        title={t(`enums.category.${id}`)}
        subtitle={t(
          isService ? `services.description.${id}` : 'search.productCategory',
        )}
        icon={SERVICE_CATEGORY_ICONS[id]}
        leading={
          isService ? undefined : (
            <Image source={PRODUCT_CATEGORY_IMAGES[id]} style={styles.image} />
          )
        }
        onPress={handlePress}
      />
    </ListGroup>
  );
};

const styles = StyleSheet.create({
  image: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.thumbnail,
  },
});
