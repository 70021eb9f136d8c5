import { countCharacters, getInitials } from './text';

test('counts an emoji as one character', () => {
  expect(countCharacters('a🪨')).toBe(2);
});

test.each([
  ['Aravalli Marbles Pvt Ltd', 'AM'],
  ['shah & sons', 'SS'],
  ['मकराना स्टोन', 'मस'],
  ['🪨', ''],
])('abbreviates %s as %p', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
