import { StyleSheet, View } from 'react-native';
import { CityButton, Emblem, Header, Text } from '../../components/common';
import { colors, spacing } from '../../constants';
import { SearchBarButton } from '../Search/SearchEntry';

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

export const HomeHeader = () => (
  <Header center={<Wordmark />} actions={<CityButton />}>
    <SearchBarButton />
  </Header>
);

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { letterSpacing: spacing.xs },
});
