import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Text, TextInput } from '../../components/common';
import { getInputBoxStyle } from '../../components/forms';
import { colors, sizes, spacing } from '../../constants';
import { CODE_LENGTH } from '../../features/auth/useCodeVerification';

/**
 * One transparent input over a box per digit, so that paste, autofill and screen
 * readers treat the code as a single field.
 */
export const CodeInput = ({ label, value, hasError, onChangeText }) => {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              getInputBoxStyle({
                hasError,
                isFocused: isFocused && index === value.length,
              }),
              styles.box,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={label}
        autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
        autoFocus
        caretHidden
        inputMode="numeric"
        onBlur={() => setIsFocused(false)}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
        value={value}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.header,
    justifyContent: 'center',
    paddingHorizontal: 0,
  },
  // iOS sends no touches to a view whose opacity is below 0.01, and some Android
  // versions draw transparent text black.
  input: { opacity: 0.02, color: colors.card },
});
