import { v4 as createUuid } from 'uuid';
import bedroom from '../../assets/images/rooms/bedroom.jpg';
import kitchen from '../../assets/images/rooms/kitchen.jpg';
import livingRoom from '../../assets/images/rooms/living-room.jpg';
import lobby from '../../assets/images/rooms/lobby.jpg';

/**
 * A room on offer. It has exactly one of `sampleRoom`, `imageKey` and `file`.
 *
 * @typedef {object} Room
 * @property {string} id
 * @property {string} [sampleRoom] Comes with `source`, its bundled image.
 * @property {string} [imageKey] An earlier upload.
 * @property {import('../../device/mediaPicker').PickedFile} [file] Not uploaded yet.
 * @property {string} [imageUrl]
 * @property {string} [thumbnailUrl]
 */

const MIN_SHORT_SIDE_PIXELS = 512;

export const SAMPLE_ROOMS = Object.entries({
  'living-room': livingRoom,
  bedroom,
  kitchen,
  lobby,
}).map(([id, source]) => ({ id, sampleRoom: id, source }));

export const createPickedRoom = file => ({
  id: createUuid(),
  file,
  imageUrl: file.uri,
  thumbnailUrl: file.uri,
});

export const isRoomTooSmall = ({ width, height }) =>
  Math.min(width, height) < MIN_SHORT_SIDE_PIXELS;
