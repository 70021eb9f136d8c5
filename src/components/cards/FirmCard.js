import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { getCityName } from '../../features/city/cities';
import { ROUTES } from '../../navigation/routes';
import { joinDetails } from '../../utils';
import { Avatar, Card, RemoteImage, Text } from '../common';
import { VerifiedChip } from './VerifiedChip';

const THUMBNAIL_INDEXES = [0, 1, 2];

/** A public firm, with covers of its listings if it has `thumbnailUrls`. `onOpen` runs before its profile opens. */
export const FirmCard = ({ firm, onOpen, disabled }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = joinDetails([
    t(`enums.firmType.${firm.type}`),
    getCityName(firm.city),
  ]);

  const handlePress = () => {
    onOpen?.();
    navigation.navigate(ROUTES.FirmProfile, { firmId: firm.id });
  };

  return (
    <Card
      label={firm.name}
      accessibilityHint={details}
      disabled={disabled}
      onPress={handlePress}
      style={styles.card}
    >
      <View style={styles.row}>
        <Avatar name={firm.name} url={firm.logoUrl} />
        <View style={styles.summary}>
          <View style={styles.text}>
            <Text variant="label" numberOfLines={2}>
              {firm.name}
            </Text>
            <Text variant="caption" color={colors.textSecondary}>
              {details}
            </Text>
          </View>
          <VerifiedChip />
        </View>
      </View>
      {firm.thumbnailUrls?.length > 0 && (
        <View style={styles.thumbnails}>
          {THUMBNAIL_INDEXES.map(index => (
            <View key={index} style={styles.thumbnailCell}>
              {firm.thumbnailUrls[index] && (
                <RemoteImage
                  url={firm.thumbnailUrls[index]}
                  style={styles.thumbnail}
                />
              )}
            </View>
          ))}
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  thumbnails: { flexDirection: 'row', gap: spacing.xs },
  thumbnailCell: { flex: 1 },
  thumbnail: { aspectRatio: 1.6, borderRadius: radii.thumbnail },
});
