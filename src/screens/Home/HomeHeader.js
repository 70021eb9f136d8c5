import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CityButton,
  Emblem,
  Header,
  IconButton,
  Text,
} from '../../components/common';
import { colors, spacing } from '../../constants';
import { SearchBarButton } from '../Search/SearchEntry';
import { ROUTES } from '../../navigation/routes';

const Wordmark = () => (
  <View style={styles.wordmark}>
    <Emblem size={26} />
    <Text
      variant="title"
      weight="medium"
      role="heading"
      aria-label="Shila"
      color={colors.textOnPrimary}
      allowFontScaling={false}
      style={styles.name}
    >
      SHILA
    </Text>
  </View>
);

const ShortlistLink = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <IconButton
      variant="header"
      icon="heart-outline"
      label={t('shortlist.title')}
      onPress={() => navigation.navigate(ROUTES.Shortlist)}
    />
  );
};

export const HomeHeader = () => (
  <Header
    center={<Wordmark />}
    actions={
      <>
        <CityButton />
        <ShortlistLink />
      </>
    }
  >
    <SearchBarButton />
  </Header>
);

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { letterSpacing: spacing.xs },
});
