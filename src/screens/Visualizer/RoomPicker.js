import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Chip, ImagePill, Notice, RemoteImage } from '../../components/common';
import { colors, radii, spacing } from '../../constants';
import {
  createPickedRoom,
  isRoomTooSmall,
} from '../../features/previews/rooms';
import { usePickPhoto } from '../../features/previews/usePickPhoto';
import { Tile, TileStrip } from './TileStrip';

const PHOTO_ASPECT_RATIO = 16 / 9;
const SOURCE_ICONS = { camera: 'camera-outline', gallery: 'image-outline' };

/** Shows `selectedRoom` above the other `rooms`, and picks a new photo. */
export const RoomPicker = ({ rooms, selectedRoom, onSelect }) => {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto();
  const [isPhotoRefused, setIsPhotoRefused] = useState(false);

  const getRoomName = room =>
    room.sampleRoom
      ? t(`visualizer.room.samples.${room.sampleRoom}`)
      : t('visualizer.room.own', { position: rooms.indexOf(room) + 1 });

  const selectRoom = room => {
    setIsPhotoRefused(false);
    onSelect(room);
  };

  const pickRoom = async source => {
    const file = await pickPhoto(source);
    if (file && isRoomTooSmall(file)) {
      setIsPhotoRefused(true);
    } else if (file) {
      selectRoom(createPickedRoom(file));
    }
  };

  return (
    <View style={styles.picker}>
      <View style={styles.frame}>
        {selectedRoom.source ? (
          <Image source={selectedRoom.source} style={styles.photo} />
        ) : (
          <RemoteImage
            url={selectedRoom.imageUrl}
            previewUrl={selectedRoom.thumbnailUrl}
            style={styles.photo}
          />
        )}
        <ImagePill label={getRoomName(selectedRoom)} style={styles.name} />
        <View style={styles.sources}>
          {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
            <Chip
              key={source}
              icon={icon}
              label={t(`media.${source}`)}
              accessibilityLabel={t(`visualizer.room.${source}`)}
              onPress={() => pickRoom(source)}
            />
          ))}
        </View>
      </View>
      {isPhotoRefused && (
        <Notice tone="red" message={t('errors.room_photo_too_small')} />
      )}
      <TileStrip label={t('visualizer.room.title')}>
        {rooms.map(room => (
          <Tile
            key={room.id}
            label={getRoomName(room)}
            source={room.source}
            url={room.thumbnailUrl}
            selected={room === selectedRoom}
            onPress={() => selectRoom(room)}
          />
        ))}
      </TileStrip>
    </View>
  );
};

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: radii.banner,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  photo: { width: '100%', height: '100%' },
  name: { position: 'absolute', top: spacing.md, left: spacing.md },
  sources: {
    position: 'absolute',
    bottom: spacing.xs,
    left: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
