import { cleanup, render, screen } from '@testing-library/react-native/pure';
import { AppRegistry } from 'react-native';
import { GestureDetector, PointerType } from 'react-native-gesture-handler';

import { waitForMs } from '@/src/utils/tasks';

import { systemEvents } from '../fakes/system';
import { waitUntil } from './application';

/** The size that every view reports. */
export const LAYOUT = { x: 0, y: 0, width: 360, height: 300 };

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const measuredViews = new WeakSet();

afterEach(cleanup);

const findViews = (isMatch) =>
  screen.UNSAFE_root.findAll((node) => typeof node.type === 'string' && isMatch(node.props));

/** Reports a layout to each view that has mounted since the last call, and to the views that this mounts. */
export async function dispatchLayouts() {
  for (;;) {
    await waitForMs(20);
    const views = findViews((props) => props.onLayout).filter((view) => !measuredViews.has(view));
    if (views.length === 0) return;
    for (const view of views) {
      measuredViews.add(view);
      view.props.onLayout({ persist() {}, nativeEvent: { layout: LAYOUT } });
    }
  }
}

export const waitForLabel = (label) => waitUntil(() => screen.getByLabelText(label));
export const waitForText = (text) => waitUntil(() => screen.getByText(text));

/** Renders the component that the production entry registers. */
export async function renderEntry() {
  systemEvents.removeAllListeners('url');
  jest.requireActual('@/index');
  const Root = registerComponent.mock.calls.findLast(([name]) => name === 'main')[1]();
  render(<Root />);
  // The app runs on real timers and React's own scheduler, as it does on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await waitForLabel('New project');
}

/** Returns the gestures that a touch on `view` reaches: its own and those of its ancestors. */
function listGestures(view) {
  if (!view) return [];
  return [...(view.type === GestureDetector ? view.props.gesture.toGestureArray() : []), ...listGestures(view.parent)];
}

/** Puts finger `id` on `view`, with the callbacks that react-native-gesture-handler makes. */
export async function pressFinger(view, { id = 0, x = 10, y = 10 } = {}) {
  const gestures = listGestures(view);
  const finger = { openGestures: new Set(gestures) };
  async function dispatchCallbacks(names, numberOfTouches, recipients = gestures) {
    const touch = { id, x, y, absoluteX: x, absoluteY: y };
    const event = { ...touch, changedTouches: [touch], numberOfTouches, pointerType: PointerType.TOUCH };
    for (const gesture of recipients) {
      // Only a worklet can set a gesture's state.
      const isWorklet = !gesture.config.runOnJS && !gesture.handlers.isWorklet.includes(false);
      const closeGesture = () => isWorklet && finger.openGestures.delete(gesture);
      for (const name of names) gesture.handlers[name]?.(event, { end: closeGesture, fail: closeGesture });
    }
    await waitForMs(0);
  }
  const listByName = (isExpected) => gestures.filter(({ handlerName }) => isExpected(handlerName));

  await dispatchCallbacks(['onBegin', 'onTouchesDown'], 1);
  return Object.assign(finger, {
    dragTo(nextX) {
      x = nextX;
      return dispatchCallbacks(
        ['onUpdate'],
        1,
        listByName((name) => name === 'PanGestureHandler'),
      );
    },
    async liftFinger() {
      await dispatchCallbacks(['onTouchesUp'], 0);
      const selfClosingGestures = listByName((name) => name !== 'ManualGestureHandler');
      selfClosingGestures.forEach((gesture) => finger.openGestures.delete(gesture));
      await dispatchCallbacks(['onFinalize'], 0, selfClosingGestures);
    },
  });
}

export const tapView = async (view, touch) => (await pressFinger(view, touch)).liftFinger();
