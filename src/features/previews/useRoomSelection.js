import { useState } from 'react';
import { useCurrentUser } from '../auth/useCurrentUser';
import { useListMyPreviewRoomsQuery } from './previewsApi';
import { SAMPLE_ROOMS } from './rooms';

/** Offers the picked photo, the user's earlier rooms and the samples. The first is the default. */
export const useRoomSelection = () => {
  const user = useCurrentUser();
  const { currentData } = useListMyPreviewRoomsQuery(undefined, {
    skip: !user,
  });
  const [pickedRoom, setPickedRoom] = useState(null);
  const [selectedId, setSelectedId] = useState(null);
  const rooms = [
    pickedRoom ?? [],
    currentData?.items ?? [],
    SAMPLE_ROOMS,
  ].flat();

  const selectRoom = room => {
    setSelectedId(room.id);
    if (room.file) {
      setPickedRoom(room);
    }
  };

  /** Replaces the picked photo with its upload, so that the next stone shares its room. */
  const selectPreviewRoom = preview => {
    if (pickedRoom?.id === selectedId) {
      setPickedRoom(null);
      setSelectedId(preview.roomGroupId);
    }
  };

  return {
    rooms,
    selectedRoom: rooms.find(({ id }) => id === selectedId) ?? rooms[0],
    selectRoom,
    selectPreviewRoom,
  };
};
