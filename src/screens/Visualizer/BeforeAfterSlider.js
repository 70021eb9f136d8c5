import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import {
  Icon,
  ImagePill,
  RemoteImage,
  Touchable,
} from '../../components/common';
import { colors, radii, shadows, sizes, spacing } from '../../constants';
import { clamp } from '../../utils';

const INITIAL_POSITION = 0.3;
const ACCESSIBILITY_STEP = 0.25;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
// A mostly vertical drag fails the gesture, and scrolls the screen instead.
const ACTIVE_OFFSET_X = [-6, 6];
const FAIL_OFFSET_Y = [-14, 14];
const DIVIDER_WIDTH = 2;
const HANDLE_SIZE = 36;

/** Shows the room left of a draggable divider and the result right of it. */
export const BeforeAfterSlider = ({ preview, size }) => {
  const { t } = useTranslation();
  // Both are fractions of the width. Only the animated one follows a drag.
  const [animatedPosition] = useState(
    () => new Animated.Value(INITIAL_POSITION),
  );
  const [position, setPosition] = useState(INITIAL_POSITION);

  const moveDivider = newPosition => {
    animatedPosition.setValue(clamp(newPosition, 0, 1));
    setPosition(clamp(newPosition, 0, 1));
  };

  const pan = usePanGesture({
    testID: 'slider-pan',
    activeOffsetX: ACTIVE_OFFSET_X,
    failOffsetY: FAIL_OFFSET_Y,
    onUpdate: ({ x }) => animatedPosition.setValue(clamp(x / size.width, 0, 1)),
    onDeactivate: ({ x }) => moveDivider(x / size.width),
  });

  const translateBy = distance => ({
    transform: [{ translateX: Animated.multiply(animatedPosition, distance) }],
  });

  return (
    <View style={size}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label={t('visualizer.slider.label')}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * position)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent: { actionName } }) =>
            moveDivider(
              position +
                (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP,
            )
          }
          style={[size, styles.clip]}
        >
          <View style={styles.layers}>
            <RemoteImage url={preview.roomImageUrl} style={size} />
            {/* The clip moves right and its image moves back, so a drag needs no layout. */}
            <Animated.View
              style={[styles.layers, styles.clip, translateBy(size.width)]}
            >
              <Animated.View style={translateBy(-size.width)}>
                <RemoteImage
                  url={preview.resultImageUrl}
                  previewUrl={preview.resultThumbnailUrl}
                  style={[size, styles.result]}
                />
              </Animated.View>
            </Animated.View>
            <Animated.View style={[styles.divider, translateBy(size.width)]}>
              <View style={styles.handle}>
                <Icon
                  name="unfold-more-vertical"
                  size="md"
                  color={colors.primary}
                />
              </View>
            </Animated.View>
          </View>
        </View>
      </GestureDetector>
      <Touchable
        label={t('visualizer.slider.before')}
        onPress={() => moveDivider(1)}
        style={[styles.side, styles.before]}
      >
        <ImagePill label={t('visualizer.slider.before')} />
      </Touchable>
      <Touchable
        label={t('visualizer.slider.after')}
        onPress={() => moveDivider(0)}
        style={[styles.side, styles.after]}
      >
        <ImagePill label={t('visualizer.slider.after')} />
      </Touchable>
    </View>
  );
};

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  result: { backgroundColor: colors.transparent },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -DIVIDER_WIDTH / 2,
    width: DIVIDER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.card,
    ...shadows.raised,
  },
  side: {
    position: 'absolute',
    top: 0,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  before: { left: spacing.md },
  after: { right: spacing.md },
});
