import { Gesture } from 'react-native-gesture-handler';

/** A touch that moves less than this is a tap. */
const TAP_DISTANCE = 10;

/** `x` and `y` are relative to the grid's view, labels and ruler included. */
export interface GridTouchEvent {
  phase: 'down' | 'tap' | 'move' | 'release' | 'pinchStart' | 'pinch';
  x: number;
  y: number;
  velocityX?: number;
  velocityY?: number;
  scale?: number;
}

/** Creates the tap, drag and pinch gesture of the note grid. */
export function createGridGesture(dispatchEvent: (event: GridTouchEvent) => void) {
  return Gesture.Race(
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(({ focalX, focalY }) => dispatchEvent({ phase: 'pinchStart', x: focalX, y: focalY }))
      .onUpdate(({ focalX, focalY, scale }) => dispatchEvent({ phase: 'pinch', x: focalX, y: focalY, scale })),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .minDistance(TAP_DISTANCE)
      .onBegin((event) => dispatchEvent({ ...event, phase: 'down' }))
      .onStart((event) => dispatchEvent({ ...event, phase: 'move' }))
      .onUpdate((event) => dispatchEvent({ ...event, phase: 'move' }))
      .onEnd((event) => dispatchEvent({ ...event, phase: 'release' })),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_DISTANCE)
      .maxDuration(2000)
      .onStart((event) => dispatchEvent({ ...event, phase: 'tap' })),
  );
}
