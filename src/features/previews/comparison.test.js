import { canToggle } from './comparison';

const createPreview = (id, roomGroupId = 'kitchen') => ({ id, roomGroupId });
const FULL_SELECTION = [1, 2, 3, 4].map(id => createPreview(id));

test('a preview of another room cannot join a selection', () => {
  expect(canToggle([createPreview(1)], createPreview(2, 'bedroom'))).toBe(
    false,
  );
});

test('a fifth preview cannot join a selection', () => {
  expect(canToggle(FULL_SELECTION, createPreview(5))).toBe(false);
});

test('a selected preview can leave a full selection', () => {
  expect(canToggle(FULL_SELECTION, createPreview(4))).toBe(true);
});
