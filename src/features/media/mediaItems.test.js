import fc from 'fast-check';
import { checkPickedFile, moveItem, validateUploads } from './mediaItems';

const VIDEO = {
  type: 'video/mp4',
  durationSeconds: 60.2,
  sizeBytes: 100 * 1024 * 1024,
};

test('a video at both limits is accepted', () => {
  expect(checkPickedFile(VIDEO, 'video')).toBeNull();
});

test.each([
  ['video_too_long', 'video', { durationSeconds: 61 }],
  ['video_too_large', 'video', { sizeBytes: VIDEO.sizeBytes + 1 }],
  ['video_not_mp4', 'video', { type: 'video/webm' }],
  ['image_too_large', 'photo', { sizeBytes: 11_000_000 }],
])('a file is refused with %s', (code, kind, overrides) => {
  expect(checkPickedFile({ ...VIDEO, ...overrides }, kind)).toEqual({ code });
});

test('an unfinished upload blocks submission', () => {
  expect(validateUploads([{ key: 'a.jpg' }, {}])).toBe(
    'Wait for the uploads to finish.',
  );
});

test('a move puts one item at its target and keeps the order of the others', () => {
  const items = [0, 1, 2, 3, 4, 5];
  const index = fc.constantFrom(...items);

  fc.assert(
    fc.property(index, index, (fromIndex, toIndex) => {
      const movedItems = moveItem(items, fromIndex, toIndex);
      const isOtherItem = item => item !== fromIndex;
      expect(movedItems[toIndex]).toBe(fromIndex);
      expect(movedItems.filter(isOtherItem)).toEqual(items.filter(isOtherItem));
    }),
    { seed: 1 },
  );
});
