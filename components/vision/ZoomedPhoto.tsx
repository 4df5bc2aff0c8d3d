import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

export const MOST_ZOOM = 8;

interface ZoomedPhotoProps {
  uri?: string;
  label: string;
  zoom: number;
  onZoom(zoom: number): void;
}

/** A photo to pinch and drag. */
export function ZoomedPhoto({ uri, label, zoom, onZoom }: ZoomedPhotoProps) {
  const [{ width, height }, setFrame] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(zoom);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  useEffect(() => scale.set(zoom), [scale, zoom]);

  const within = (offset: number, side: number) => {
    "worklet";
    const spare = (side * (1 - 1 / scale.get())) / 2;
    return clamp(offset, -spare, spare);
  };
  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MOST_ZOOM)))
    .onEnd(() => scheduleOnRN(onZoom, scale.get()));
  const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
    x.set(within(x.get() + changeX / scale.get(), width));
    y.set(within(y.get() + changeY / scale.get(), height));
  });
  const moved = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: within(x.get(), width) },
      { translateY: within(y.get(), height) },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, drag)}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
      >
        <Animated.View style={[styles.frame, moved]}>
          <Image
            source={uri}
            accessible
            accessibilityLabel={label}
            contentFit="contain"
            cachePolicy="none"
            draggable={false}
            allowDownscaling={false}
            style={styles.frame}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: "hidden" } });
