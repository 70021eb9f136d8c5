import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Card, Icon, Text } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';
import { formatPhoneNumber } from '../../features/auth/phone';
import { NameSheet } from './NameSheet';

export const ProfileCard = ({ user }) => {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const name = user.displayName ?? t('account.addName');
  const phone = formatPhoneNumber(user.phone);

  return (
    <>
      <Card
        label={`${name}, ${phone}`}
        accessibilityHint={t('account.editName')}
        onPress={() => setIsEditing(true)}
        style={styles.card}
      >
        <Avatar name={user.displayName} size={sizes.header} />
        <View style={styles.text}>
          <Text
            variant="heading"
            color={colors.textOnPrimary}
            numberOfLines={2}
          >
            {name}
          </Text>
          <Text color={colors.primaryTint}>{phone}</Text>
        </View>
        <Icon name="pencil-outline" color={colors.gold} />
      </Card>
      {isEditing && (
        <NameSheet
          displayName={user.displayName}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    backgroundColor: colors.primary,
  },
  text: { flex: 1, gap: spacing.xs },
});
