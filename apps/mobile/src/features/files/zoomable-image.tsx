import { Image } from 'expo-image';
import { type LayoutChangeEvent, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

import { INITIAL_TRANSFORM, panTransform, toggleZoom, zoomTransform } from './zoom';

interface ZoomableImageProps {
  uri: string;
  label: string;
  onError: () => void;
}

export function ZoomableImage({ uri, label, onError }: ZoomableImageProps) {
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue(INITIAL_TRANSFORM);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const focus = { x: focalX, y: focalY };
    transform.set(zoomTransform(transform.get(), scaleChange, focus, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      transform.set(panTransform(transform.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const target = toggleZoom(transform.get(), { x, y }, viewport.get());
      transform.set(withTiming(target, { duration: motion.durationMs }));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  function measureViewport({ nativeEvent: { layout } }: LayoutChangeEvent) {
    viewport.set({ width: layout.width, height: layout.height });
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
        <Animated.View style={styles.viewport} onLayout={measureViewport}>
          <Animated.View style={[styles.fill, animatedStyle]}>
            <Image
              source={{ uri }}
              accessible
              accessibilityLabel={label}
              contentFit="contain"
              cachePolicy="none"
              // Zooming needs the full resolution.
              allowDownscaling={false}
              style={styles.fill}
              onError={onError}
            />
          </Animated.View>
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, viewport: { flex: 1, overflow: 'hidden' } });
