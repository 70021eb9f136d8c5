import { StyleSheet, View } from 'react-native';
import { Card, Icon, StatusChip, Text } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import { formatNumber, joinDetails } from '../../utils';

/** A figure that opens its list. `note` is an optional chip in `noteTone`. */
export const CountTile = ({ icon, title, count, note, noteTone, onPress }) => (
  <Card
    label={joinDetails([title, formatNumber(count), note])}
    onPress={onPress}
    style={styles.tile}
  >
    <View style={styles.heading}>
      <View style={styles.icon}>
        <Icon name={icon} size="md" />
      </View>
      <Text variant="caption" color={colors.textSecondary} style={styles.title}>
        {title}
      </Text>
    </View>
    <View style={styles.figures}>
      <Text variant="display" weight="bold">
        {formatNumber(count)}
      </Text>
      {Boolean(note) && <StatusChip label={note} tone={noteTone} />}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  icon: {
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.primaryTint,
  },
  title: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
});
