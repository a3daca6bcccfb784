import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii } from '../theme';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.5;

type SkeletonProps = {
  width?: DimensionValue;
  height?: number;
  radius?: number;
};

/** A pulsing placeholder block. Reanimated stops the pulse when the system asks for reduced motion. */
export function Skeleton({ width = '100%', height = 12, radius = radii.pill }: SkeletonProps) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);
  return <Animated.View style={[styles.block, { width, height, borderRadius: radius, opacity }]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.border },
});
