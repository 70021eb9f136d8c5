import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { ROUTES } from '../../navigation/routes';
import { Card, Text } from '../common';
import { PRODUCT_CATEGORY_IMAGES } from './categoryArtwork';

export const CategoryTile = ({ category }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const label = t(`enums.category.${category}`);

  return (
    <Card
      padded={false}
      label={label}
      onPress={() => navigation.navigate(ROUTES.ProductList, { category })}
      style={styles.tile}
    >
      <View style={styles.photo}>
        <Image
          source={PRODUCT_CATEGORY_IMAGES[category]}
          style={styles.image}
        />
      </View>
      <Text
        variant="caption"
        weight="semibold"
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, borderRadius: radii.tile },
  photo: { aspectRatio: 1.8, backgroundColor: colors.skeleton },
  image: { position: 'absolute', width: '100%', height: '100%' },
  label: { paddingHorizontal: spacing.xxs, paddingVertical: spacing.sm },
});
