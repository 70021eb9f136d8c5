import { useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useRevealField } from './FormScrollView';

/**
 * Connects a field to its form. Pass `frameRef` to FieldFrame and `inputRef` to a text input:
 * the form then scrolls to, and focuses, its first invalid field.
 */
export const useField = ({ name, control, rules }) => {
  const { field, fieldState } = useController({ name, control, rules });
  const revealField = useRevealField();
  const frameRef = useRef(null);
  const inputRef = useRef(null);

  const reveal = () => revealField?.(frameRef.current);

  useImperativeHandle(field.ref, () => ({
    focus: () => {
      inputRef.current?.focus();
      reveal();
    },
  }));

  const handleBlur = () => {
    field.onBlur();
    revealField?.(null);
  };

  return {
    value: field.value,
    onChange: field.onChange,
    onFocus: reveal,
    onBlur: handleBlur,
    error: fieldState.error?.message,
    frameRef,
    inputRef,
  };
};
