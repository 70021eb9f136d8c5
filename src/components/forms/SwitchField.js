import { SwitchRow } from '../common';
import { FieldFrame } from './FieldFrame';
import { useField } from './useField';

export const SwitchField = ({ name, control, rules, ...rowProps }) => {
  const field = useField({ name, control, rules });

  return (
    <FieldFrame ref={field.frameRef} error={field.error}>
      <SwitchRow
        value={Boolean(field.value)}
        onChange={field.onChange}
        {...rowProps}
      />
    </FieldFrame>
  );
};
