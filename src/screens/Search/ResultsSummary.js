import { Trans } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';
import { getCityName } from '../../features/city/cities';

const getSummaryKey = ({ tab, cityId, isCityInQuery }) => {
  if (tab === 'categories') {
    return 'search.showing.anywhere';
  }
  if (isCityInQuery) {
    return 'search.showing.namedCity';
  }
  return cityId ? 'search.showing.city' : 'search.showing.allIndia';
};

// The query is a prop, because Trans would parse markup in an interpolated value.
const QueryText = ({ text }) => (
  <Text weight="bold" color={colors.text}>
    {text}
  </Text>
);

/** Says what was searched and where, beside the action that changes the area. */
export const ResultsSummary = ({
  tab,
  shownQuery,
  cityId,
  isCityInQuery,
  actionLabel,
  onAction,
}) => (
  <View style={styles.summary}>
    <Trans
      parent={Text}
      i18nKey={getSummaryKey({ tab, cityId, isCityInQuery })}
      values={{ city: cityId && getCityName(cityId) }}
      components={{ query: <QueryText text={shownQuery} /> }}
      color={colors.textSecondary}
      numberOfLines={3}
      aria-live="polite"
      style={styles.text}
    />
    {actionLabel && (
      <Touchable label={actionLabel} onPress={onAction} style={styles.action}>
        <Text variant="label" color={colors.primary} align="right">
          {actionLabel}
        </Text>
      </Touchable>
    )}
  </View>
);

const styles = StyleSheet.create({
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
  action: { maxWidth: '45%', justifyContent: 'center' },
});
