import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../constants';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/** `placeholder` is also the accessibility label. `outlined` adds a border for light backgrounds. */
export const SearchInput = ({
  value,
  onChangeText,
  placeholder,
  outlined = false,
  style,
  ...props
}) => {
  const { t } = useTranslation();

  return (
    <View style={[styles.frame, outlined && styles.outlined, style]}>
      <Icon name="magnify" color={colors.textSecondary} />
      <TextInput
        variant="body"
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        {...props}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          color={colors.textSecondary}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  outlined: { borderWidth: 1, borderColor: colors.inputBorder },
});
