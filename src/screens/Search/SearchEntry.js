import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, IconButton, Text, Touchable } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { ROUTES } from '../../navigation/routes';

/** Looks like a search field in a header, and opens Search. */
export const SearchBarButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Touchable
      label={t('search.placeholder')}
      onPress={() => navigation.navigate(ROUTES.Search)}
      style={styles.bar}
    >
      <Icon name="magnify" color={colors.textSecondary} />
      <Text color={colors.textSecondary} numberOfLines={1} style={styles.text}>
        {t('search.placeholder')}
      </Text>
    </Touchable>
  );
};

/** A header action that opens Search on `tab`. */
export const SearchIconButton = ({ tab }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      variant="header"
      icon="magnify"
      label={t('common.search')}
      onPress={() => navigation.navigate(ROUTES.Search, { tab })}
    />
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  text: { flex: 1 },
});
