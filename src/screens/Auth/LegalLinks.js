import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/common';
import { colors, spacing } from '../../constants';
import { ROUTES } from '../../navigation/routes';

export const LegalLinks = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View>
      <Text variant="caption" color={colors.textSecondary} align="center">
        {t('auth.consent')}
      </Text>
      <View style={styles.links}>
        {['terms', 'privacy'].map(documentName => (
          <Touchable
            key={documentName}
            role="link"
            label={t(`account.legal.${documentName}`)}
            onPress={() =>
              navigation.navigate(ROUTES.LegalDocument, { documentName })
            }
            style={styles.link}
          >
            <Text
              variant="caption"
              weight="semibold"
              color={colors.primary}
              style={styles.linkText}
            >
              {t(`account.legal.${documentName}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  link: { paddingTop: spacing.xs },
  linkText: { textDecorationLine: 'underline' },
});
