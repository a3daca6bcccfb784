import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

type ZoomableImageProps = {
  uri: string;
  label: string;
  /** Called with 1 for a swipe to the left and -1 for one to the right, unless zoomed in. */
  onSwipe: (offset: number) => void;
};

export function ZoomableImage({ uri, label, onSwipe }: ZoomableImageProps) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  /** The displacement as a fraction of the overflow, from -1 to 1, so that zooming out recentres. */
  const panX = useSharedValue(0);
  const panY = useSharedValue(0);

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      const overflowRatio = (scale.get() - 1) / 2;
      if (overflowRatio > 0) {
        panX.set(clamp(panX.get() + changeX / (width * overflowRatio), -1, 1));
        panY.set(clamp(panY.get() + changeY / (height * overflowRatio), -1, 1));
      }
    })
    .onEnd(({ translationX }, isSuccessful) => {
      if (isSuccessful && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (scale.get() === 1) {
        panX.set(1 - (2 * x) / width);
        panY.set(1 - (2 * y) / height);
      }
      scale.set(withTiming(scale.get() === 1 ? DOUBLE_TAP_SCALE : 1));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const overflowRatio = (scale.get() - 1) / 2;
    return {
      transform: [
        { translateX: panX.get() * width * overflowRatio },
        { translateY: panY.get() * height * overflowRatio },
        { scale: scale.get() },
      ],
    };
  }, [scale, panX, panY, width, height]);

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={(event) => setLayout(event.nativeEvent.layout)}
      >
        <Animated.Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          // Android would otherwise decode at the view's size, which blurs zoomed text.
          resizeMethod="scale"
          style={[styles.image, zoomStyle]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  image: { flex: 1 },
});
