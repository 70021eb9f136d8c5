import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Card, Text } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';

export const SignInCard = ({ onSignIn }) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Avatar size={sizes.header} />
        <View style={styles.text}>
          <Text variant="subheading">{t('account.welcomeTitle')}</Text>
          <Text color={colors.textSecondary}>{t('account.welcomeBody')}</Text>
        </View>
      </View>
      <Button label={t('account.signIn')} onPress={onSignIn} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
