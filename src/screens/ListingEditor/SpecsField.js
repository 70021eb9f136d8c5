import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/common';
import { createTextRules, FieldFrame, TextField } from '../../components/forms';
import { limits, spacing } from '../../constants';

const PARTS = [
  { name: 'key', otherName: 'value', textLimits: limits.specKey },
  { name: 'value', otherName: 'key', textLimits: limits.specValue },
];

/** A row may be left empty, but not half filled. */
const createPartRules = (index, { otherName, textLimits }) => ({
  validate: (text, values) =>
    createTextRules({
      ...textLimits,
      required: values.specs[index][otherName].trim() !== '',
    }).validate(text),
});

/** The seller's own name and value rows. */
export const SpecsField = ({ kind }) => {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ name: 'specs' });
  const { errors } = useFormState({ name: 'specs' });

  return (
    <FieldFrame label={t('editor.specs')} error={errors.specs?.message}>
      {fields.map((field, index) => (
        <View key={field.id} style={styles.row}>
          {PARTS.map(part => (
            <TextField
              key={part.name}
              name={`specs.${index}.${part.name}`}
              accessibilityLabel={t(`editor.spec.${part.name}`, {
                position: index + 1,
              })}
              placeholder={t(`editor.specExample.${kind}.${part.name}`)}
              rules={createPartRules(index, part)}
              style={styles.part}
            />
          ))}
          <IconButton
            icon="close"
            label={t('editor.removeSpec', { position: index + 1 })}
            onPress={() => remove(index)}
            style={styles.remove}
          />
        </View>
      ))}
      {fields.length < limits.listingSpecs.maxCount && (
        <Button
          variant="tint"
          compact
          icon="plus"
          label={t('editor.addSpec')}
          onPress={() => append({ key: '', value: '' })}
          style={styles.add}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  part: { flex: 1 },
  remove: { marginTop: spacing.xs, marginHorizontal: -spacing.sm },
  add: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
