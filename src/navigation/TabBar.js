import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, Touchable } from '../components/common';
import { colors, radii, shadows, spacing } from '../constants';

const RAISED_CIRCLE_SIZE = 50;
// Separates the circle from a teal button that scrolls under it.
const RAISED_CIRCLE_BORDER_WIDTH = 2;
// Android ignores touches outside a parent's bounds, so the bar includes the raised part of the circle.
const OVERHANG = 16;
const MAX_BADGE_COUNT = 99;

const useZeroBadgeCount = () => 0;

const TabBarItem = ({ tab, isSelected, onPress }) => {
  const { t } = useTranslation();
  const { useBadgeCount = useZeroBadgeCount } = tab;
  const badgeCount = useBadgeCount();
  const title = t(`common.tabs.${tab.name}`);
  const color = isSelected ? colors.primary : colors.textSecondary;

  return (
    <Touchable
      role="tab"
      label={
        badgeCount > 0
          ? t('common.tabWithBadge', { tab: title, badgeCount })
          : title
      }
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.item, !tab.isRaised && styles.flatItem]}
    >
      {tab.isRaised ? (
        <View style={styles.circle}>
          <Icon name={tab.icon} color={colors.gold} />
        </View>
      ) : (
        <View>
          <Icon name={isSelected ? tab.selectedIcon : tab.icon} color={color} />
          {badgeCount > 0 && (
            <View style={styles.badge}>
              <Text
                variant="caption"
                weight="bold"
                color={colors.textOnPrimary}
                allowFontScaling={false}
              >
                {Math.min(badgeCount, MAX_BADGE_COUNT)}
              </Text>
            </View>
          )}
        </View>
      )}
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        allowFontScaling={false}
      >
        {title}
      </Text>
    </Touchable>
  );
};

export const TabBar = ({ tabs, selectedName, onSelect }) => {
  const insets = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom, spacing.sm) },
      ]}
    >
      <View style={styles.background} />
      {tabs.map(tab => (
        <TabBarItem
          key={tab.name}
          tab={tab}
          isSelected={tab.name === selectedName}
          onPress={() => onSelect(tab.name)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginTop: -OVERHANG,
    pointerEvents: 'box-none',
  },
  background: {
    position: 'absolute',
    top: OVERHANG,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  item: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xxs,
  },
  flatItem: { marginTop: OVERHANG, paddingTop: spacing.sm },
  circle: {
    width: RAISED_CIRCLE_SIZE,
    height: RAISED_CIRCLE_SIZE,
    marginBottom: -RAISED_CIRCLE_BORDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: RAISED_CIRCLE_BORDER_WIDTH,
    borderColor: colors.card,
    backgroundColor: colors.primary,
    ...shadows.raised,
  },
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    left: spacing.lg,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.error,
  },
});
