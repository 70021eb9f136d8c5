import { StyleSheet } from 'react-native';
import { OptionRow } from '../common/OptionRow';
import { BottomSheet } from './BottomSheet';

/** Picks one of a few `{value, label, description?}` options, then closes. */
export const OptionSheet = ({
  options,
  value,
  onSelect,
  onClose,
  ...props
}) => (
  <BottomSheet onClose={onClose} contentStyle={styles.content} {...props}>
    {options.map(option => (
      <OptionRow
        key={option.value}
        label={option.label}
        description={option.description}
        selected={option.value === value}
        onPress={() => {
          onSelect(option.value);
          onClose();
        }}
      />
    ))}
  </BottomSheet>
);

const styles = StyleSheet.create({
  content: { gap: 0 },
});
