import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Defs, Image, Mask, Path, Rect } from 'react-native-svg';
import { RemoteImage } from '../../components/common';
import { colors } from '../../constants';
import { buildStrokePath, extendStroke } from '../../features/previews/strokes';
import { resolveMediaUrl } from '../../services/httpClient';

const OVERLAY_OPACITY = 0.55;
/** In a luminance mask, white shows the overlay and black hides it. */
const MASK_COLORS = { add: 'white', remove: 'black' };
const BRUSH_COLORS = { add: colors.floorOverlay, remove: colors.error };

const StrokePath = ({ stroke, size, color, opacity }) => (
  <Path
    d={buildStrokePath(stroke, size)}
    fill="none"
    stroke={color}
    strokeOpacity={opacity}
    strokeWidth={2 * stroke.radius * size.width}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

// Masking is too slow to repeat for each move of the finger, so the active stroke is drawn apart.
const FloorOverlay = memo(({ maskUrl, strokes, width, height }) => (
  <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
    <Defs>
      <Mask
        id="floorMask"
        maskUnits="userSpaceOnUse"
        x={0}
        y={0}
        width={width}
        height={height}
      >
        {maskUrl && (
          <Image
            href={{ uri: resolveMediaUrl(maskUrl) }}
            width={width}
            height={height}
            preserveAspectRatio="none"
          />
        )}
        {strokes.map((stroke, index) => (
          <StrokePath
            key={index}
            stroke={stroke}
            size={{ width, height }}
            color={MASK_COLORS[stroke.mode]}
          />
        ))}
      </Mask>
    </Defs>
    <Rect
      width={width}
      height={height}
      fill={colors.floorOverlay}
      fillOpacity={OVERLAY_OPACITY}
      mask="url(#floorMask)"
    />
  </Svg>
));

/** The room with its floor tinted: `maskUrl`, then `strokes`. A tap or a drag paints with `brush`. */
export const FloorCanvas = ({
  roomUrl,
  maskUrl,
  strokes,
  brush,
  size,
  onStroke,
}) => {
  const { t } = useTranslation();
  // Gesture events can outpace renders, so the ref holds the stroke and the state draws it.
  const strokeRef = useRef(null);
  const [activeStroke, setActiveStroke] = useState(null);

  const updateStroke = stroke => {
    strokeRef.current = stroke;
    setActiveStroke(stroke);
  };

  const pan = usePanGesture({
    testID: 'brush-pan',
    minDistance: 0,
    maxPointers: 1,
    onBegin: position =>
      updateStroke(extendStroke({ ...brush, points: [] }, position, size)),
    onUpdate: position =>
      updateStroke(extendStroke(strokeRef.current, position, size)),
    onFinalize: () => {
      if (strokeRef.current) {
        onStroke(strokeRef.current);
        updateStroke(null);
      }
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        accessible
        role="img"
        aria-label={t('visualizer.floor.canvas')}
        style={size}
      >
        <View style={styles.layers}>
          <RemoteImage url={roomUrl} style={size} />
          <FloorOverlay maskUrl={maskUrl} strokes={strokes} {...size} />
          {activeStroke && (
            <Svg {...size} style={StyleSheet.absoluteFill}>
              <StrokePath
                stroke={activeStroke}
                size={size}
                color={BRUSH_COLORS[activeStroke.mode]}
                opacity={OVERLAY_OPACITY}
              />
            </Svg>
          )}
        </View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  layers: { pointerEvents: 'none' },
});
