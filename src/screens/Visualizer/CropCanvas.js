import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { RemoteImage } from '../../components/common';
import { colors, sizes, spacing } from '../../constants';
import {
  CORNERS,
  dragCorner,
  findCorner,
  getCornerPosition,
  moveCrop,
} from '../../features/previews/crop';

/** The margin around the image, so that a handle on its edge can be touched from both sides. */
export const CANVAS_PADDING = spacing.xl;
const HANDLE_RADIUS = 10;
const OUTLINE_WIDTH = 2;

const buildRectanglePath = ({ x, y, width, height }, size) =>
  `M${x * size.width} ${y * size.height}h${width * size.width}v${height * size.height}h${-width * size.width}z`;

/** Dragging near a corner resizes `crop`; dragging elsewhere moves it. */
export const CropCanvas = ({ url, size, crop, onChange }) => {
  const dragRef = useRef(null);
  const pan = usePanGesture({
    testID: 'crop-pan',
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      const point = { x: x - CANVAS_PADDING, y: y - CANVAS_PADDING };
      dragRef.current = {
        crop,
        corner: findCorner(crop, point, size, sizes.touchTarget),
      };
    },
    onUpdate: ({ translationX, translationY }) => {
      const { crop: startCrop, corner } = dragRef.current;
      const offset = {
        x: translationX / size.width,
        y: translationY / size.height,
      };
      onChange(
        corner
          ? dragCorner(startCrop, corner, offset)
          : moveCrop(startCrop, offset),
      );
    },
  });
  const cropPath = buildRectanglePath(crop, size);
  const width = size.width + 2 * CANVAS_PADDING;
  const height = size.height + 2 * CANVAS_PADDING;

  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={styles.canvas}>
        <View style={styles.untouchable}>
          <RemoteImage url={url} style={size} />
        </View>
        <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
          <Svg
            width={width}
            height={height}
            viewBox={`${-CANVAS_PADDING} ${-CANVAS_PADDING} ${width} ${height}`}
            aria-hidden
          >
            <Path
              d={`M0 0h${size.width}v${size.height}H0z${cropPath}`}
              fill={colors.imageOverlay}
              fillRule="evenodd"
            />
            <Path
              d={cropPath}
              fill="none"
              stroke={colors.card}
              strokeWidth={OUTLINE_WIDTH}
            />
            {CORNERS.map((corner, index) => {
              const { x, y } = getCornerPosition(crop, corner, size);
              return (
                <Circle
                  key={index}
                  cx={x}
                  cy={y}
                  r={HANDLE_RADIUS}
                  fill={colors.card}
                  stroke={colors.primary}
                  strokeWidth={OUTLINE_WIDTH}
                />
              );
            })}
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  canvas: { padding: CANVAS_PADDING },
  untouchable: { pointerEvents: 'none' },
});
