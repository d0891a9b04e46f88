import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import {
  applyPan,
  applyZoom,
  MIN_SCALE,
  type Offset,
  type ZoomLayout,
  type ZoomTransform,
} from "../zoomTransform";

const DOUBLE_TAP_SCALE = 2.5;
const VIEWPORT_CENTER: Offset = { x: 0, y: 0 };
const INITIAL_TRANSFORM: ZoomTransform = { ...VIEWPORT_CENTER, scale: MIN_SCALE };

interface Zoom {
  /** Pinch, drag and double tap, for a view that fills the viewport. */
  gesture: ComposedGesture;
  pictureStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  zoomBy: (factor: number) => void;
}

export function useZoom(layout: ZoomLayout): Zoom {
  const transform = useSharedValue<ZoomTransform>({ ...INITIAL_TRANSFORM });

  const getFocus = (x: number, y: number): Offset => {
    "worklet";
    return { x: x - layout.viewport.width / 2, y: y - layout.viewport.height / 2 };
  };

  const animateZoom = (factor: number, focus: Offset): void => {
    "worklet";
    transform.set(withTiming({ ...applyZoom(transform.get(), factor, focus, layout) }));
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    "worklet";
    transform.set(applyZoom(transform.get(), scaleChange, getFocus(focalX, focalY), layout));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      "worklet";
      transform.set(applyPan(transform.get(), { x: changeX, y: changeY }, layout));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      "worklet";
      if (transform.get().scale > MIN_SCALE) transform.set(withTiming({ ...INITIAL_TRANSFORM }));
      else animateZoom(DOUBLE_TAP_SCALE, getFocus(x, y));
    });

  const pictureStyle = useAnimatedStyle<ViewStyle>(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    pictureStyle,
    zoomBy: (factor) => animateZoom(factor, VIEWPORT_CENTER),
  };
}
