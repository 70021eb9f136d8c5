import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tabs` is a list of `{value, label}`. */
export const HeaderTabs = ({ tabs, value, onChange }) => (
  <View role="tablist" style={styles.tabs}>
    {tabs.map(tab => {
      const isSelected = tab.value === value;
      return (
        <Touchable
          key={tab.value}
          role="tab"
          label={tab.label}
          aria-selected={isSelected}
          onPress={() => onChange(tab.value)}
          style={[styles.tab, isSelected && styles.selectedTab]}
        >
          <Text
            variant="label"
            numberOfLines={1}
            color={isSelected ? colors.primary : colors.textOnPrimary}
          >
            {tab.label}
          </Text>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', paddingHorizontal: spacing.gutter },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.tile,
    borderTopRightRadius: radii.tile,
  },
  selectedTab: { backgroundColor: colors.canvas },
});
