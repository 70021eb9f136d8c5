import {
  createNumberRules,
  createTextRules,
  REQUIRED_CHOICE_RULES,
} from './rules';

test.each([
  ['   ', 'This is required.'],
  [' a ', 'Write at least 2 characters.'],
  ['abcd', 'Use at most 3 characters.'],
  ['🪨🪨🪨', true],
])('validates the text %p as %p', (text, expected) => {
  const { validate } = createTextRules({
    required: true,
    minLength: 2,
    maxLength: 3,
  });
  expect(validate(text)).toBe(expected);
});

test.each([
  ['', true],
  ['₹ १,२००', true],
  ['ten', 'Enter a number, such as 1,200 or 85.50.'],
  ['0', 'Enter 1 or more.'],
  ['1,00,001', 'Enter 1,00,000 or less.'],
  ['1.234', 'Use at most 2 digits after the decimal point.'],
])('validates the number %p as %p', (text, expected) => {
  expect(createNumberRules({ min: 1, max: 100000 }).validate(text)).toBe(
    expected,
  );
});

test.each([[null], [''], [[]]])('rejects the empty choice %p', value => {
  expect(REQUIRED_CHOICE_RULES.validate(value)).toBe('This is required.');
});
