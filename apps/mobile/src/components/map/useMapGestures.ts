import { useRef, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import {
  fromScreen,
  isCharted,
  isInSight,
  type MapView,
  openingBounds,
  type Plane,
  type Point,
  panned,
  type Size,
  toScreen,
  viewOf,
  zoomed,
} from "./mapView";
import type { PinMapProps } from "./pinMapProps";

/** How far the pin's head stands above its point, and how near it a finger takes hold. */
export const PIN_HEIGHT = 24;
const GRAB_RADIUS = 30;

type MapGestures = {
  view: MapView;
  /** On the screen, following the finger while it is dragged. */
  pinAt: Point | null;
  gesture: ComposedGesture;
  zoom(factor: number): void;
};

export function useMapGestures(
  { region, pin, onPin, start }: PinMapProps,
  plane: Plane,
  size: Size,
): MapGestures {
  const [view, setView] = useState(() => viewOf(plane, openingBounds(region, pin ?? start), size));
  const [draggedTo, setDraggedTo] = useState<Point | null>(null);
  const grip = useRef<Point | null>(null);
  const betweenFingers = useRef({ x: size.width / 2, y: size.height / 2 });

  const pinKm = pin && plane.toKm(pin);
  const pinAt = pinKm && toScreen(view, size, pinKm);
  const pinInSight = pinAt !== null && isInSight(pinAt, size);

  // Typed coordinates may put the pin out of sight; the map then goes to it.
  const pinKey = pin && `${pin.lat} ${pin.lon}`;
  const [followed, setFollowed] = useState(pinKey);
  if (pinKey !== followed) {
    setFollowed(pinKey);
    if (pinKm && !pinInSight && isCharted(plane, pinKm)) setView({ ...view, centre: pinKm });
  }

  function dropPin(at: Point): void {
    onPin(plane.toPosition(fromScreen(view, size, at)));
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    // Less than a scroll view needs, so that the page does not take the drag.
    .minDistance(5)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const onPinHead = pinAt && Math.hypot(x - pinAt.x, y - pinAt.y + PIN_HEIGHT) < GRAB_RADIUS;
      grip.current = onPinHead ? { x: pinAt.x - x, y: pinAt.y - y } : null;
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      // A second finger means a pinch, wherever the first came down.
      if (numberOfPointers > 1) grip.current = null;
      if (grip.current) setDraggedTo({ x: x + grip.current.x, y: y + grip.current.y });
      else setView((current) => panned(current, plane, { x: changeX, y: changeY }));
    })
    .onEnd(({ x, y }, completed) => {
      if (completed && grip.current) dropPin({ x: x + grip.current.x, y: y + grip.current.y });
    })
    .onFinalize(() => setDraggedTo(null));

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    // The gesture's own focal point would do on a phone, but a browser measures it from the page.
    .onTouchesMove(({ allTouches: [a, b] }) => {
      if (a && b) betweenFingers.current = { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
    })
    .onChange(({ scaleChange }) => {
      const at = betweenFingers.current;
      setView((current) => zoomed(current, scaleChange, fromScreen(current, size, at)));
    });

  const tap = Gesture.Tap().runOnJS(true).maxDistance(5).onStart(dropPin);

  return {
    view,
    pinAt: draggedTo ?? pinAt,
    gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), tap),
    zoom(factor) {
      const centre = pinKm && pinInSight ? pinKm : view.centre;
      setView(zoomed({ ...view, centre }, factor, centre));
    },
  };
}
