import { useRef, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { RemoteImage } from '../../components/common';
import { colors } from '../../constants';
import {
  IDENTITY_TRANSFORM,
  panTransform,
  zoomTransform,
} from '../../features/browse/zoom';

const DOUBLE_TAP_SCALE = 2.5;

/** Pinch or double-tap to zoom. Panning is enabled only while `isZoomed`, so that the pager can scroll. */
export const ZoomableImage = ({
  url,
  label,
  viewport,
  isZoomed,
  onZoomChange,
}) => {
  const transformRef = useRef(IDENTITY_TRANSFORM);
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());

  const applyTransform = transform => {
    transformRef.current = transform;
    scale.setValue(transform.scale);
    offset.setValue({ x: transform.x, y: transform.y });
  };

  const reportZoom = () => onZoomChange(transformRef.current.scale > 1);

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      applyTransform(
        zoomTransform(
          transformRef.current,
          scaleChange,
          { x: focalX, y: focalY },
          viewport,
        ),
      ),
    onDeactivate: reportZoom,
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      applyTransform(
        panTransform(
          transformRef.current,
          { x: changeX, y: changeY },
          viewport,
        ),
      ),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: ({ x, y }) => {
      applyTransform(
        transformRef.current.scale > 1
          ? IDENTITY_TRANSFORM
          : zoomTransform(
              IDENTITY_TRANSFORM,
              DOUBLE_TAP_SCALE,
              { x, y },
              viewport,
            ),
      );
      reportZoom();
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.viewport, viewport]}>
        <Animated.View
          style={{ transform: [...offset.getTranslateTransform(), { scale }] }}
        >
          <RemoteImage
            url={url}
            label={label}
            resizeMode="contain"
            style={[styles.image, viewport]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  image: { backgroundColor: colors.viewerBackground },
});
