/** The values of a single-choice or multiple-choice field as a list. */
export const getSelectedValues = value =>
  [value ?? []].flat().filter(item => item !== '');

export const toggleValue = (values, value) =>
  values.includes(value)
    ? values.filter(item => item !== value)
    : [...values, value];
