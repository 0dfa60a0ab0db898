import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useAnimationFrames } from '@/src/hooks/useAnimationFrames';
import { useApplication } from '@/src/hooks/useApplication';
import { useSelectedTrack } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { getGridCell } from '@/src/sequencing/ticks';
import { clamp } from '@/src/utils/math';
import type { Emitter } from '@/src/utils/store';

import { handleGridTap, startGridDrag } from './gridActions';
import { LABEL_WIDTH, RULER_HEIGHT, type GridGeometry, type GridScroll, type Point } from './gridGeometry';
import type { GridTouchEvent } from './gridGesture';
import { getGridStore, MAX_ZOOM, MIN_ZOOM, suspendFollowing, updateGrid } from './gridState';
import type { GridDrag, GridView } from './gridTouches';

/** A released swipe travels as far as it would in this time at its last speed. */
const MOMENTUM_SECONDS = 0.2;
/** With a cubic ease-out of this length, the momentum starts at the speed of the swipe. */
const MOMENTUM_DURATION_MS = 3000 * MOMENTUM_SECONDS;
const MAX_EDGE_SCROLL_POINTS = 8;

interface Momentum {
  origin: GridScroll;
  target: GridScroll;
  startMs: number;
}

interface ActiveTouch {
  start: Point;
  point: Point;
  initialGeometry: GridGeometry;
  drag?: GridDrag;
}

/** Returns where a swipe comes to rest, on a whole step or bar and a whole row. An axis that the swipe did not move stays. */
function getMomentumTarget(
  initialGeometry: GridGeometry,
  scroll: GridScroll,
  { velocityX = 0, velocityY = 0 }: GridTouchEvent,
): GridScroll {
  const { project, scrollTick, scrollRow, tickWidth, rowHeight, snapTicks } = initialGeometry;
  const tick = scroll.scrollTick - (scroll.scrollTick === scrollTick ? 0 : (velocityX * MOMENTUM_SECONDS) / tickWidth);
  const row = scroll.scrollRow + (scroll.scrollRow === scrollRow ? 0 : (velocityY * MOMENTUM_SECONDS) / rowHeight);
  const { startTick } = getGridCell(tick + snapTicks / 2, snapTicks, project.timeSignature);
  return initialGeometry.clampScroll({ tick: startTick, row: Math.round(row) });
}

/** Turns the grid's touch events into edits, scrolling and zoom. */
export function useGridTouches(view: GridView, touchEvents: Emitter<GridTouchEvent>): void {
  const { editor, geometry } = view;
  const { playHaptic } = useApplication();
  const touch = useRef<ActiveTouch | null>(null);
  const [animation, setAnimation] = useState<Momentum | 'edge' | null>(null);
  /** Where the swipe or its momentum last left the view. Any other change of the position ends the momentum. */
  const swipedScroll = useRef<GridScroll>(geometry);
  const trackId = useSelectedTrack().id;

  // A second finger can select another track during a drag, whose notes must not be written to that track.
  useLayoutEffect(() => {
    if (touch.current?.drag) editor.endGesture();
    touch.current = null;
    updateGrid(editor, { selectionBox: null, draggedVelocity: null });
  }, [editor, trackId]);

  const handleEvent = useStableCallback((event: GridTouchEvent) => {
    const { phase } = event;
    const point = { x: event.x - LABEL_WIDTH, y: event.y - RULER_HEIGHT };
    const state = getGridStore(editor).getState();
    if (phase === 'down' || phase === 'pinchStart') {
      touch.current = { start: point, point, initialGeometry: geometry };
      setAnimation(null);
      suspendFollowing(editor);
    }
    if (!touch.current) return;
    const { start, initialGeometry, drag } = touch.current;
    if (phase === 'tap') {
      playHaptic('light');
      handleGridTap(view, start);
      editor.endGesture();
    } else if (phase === 'move') {
      const activeDrag = drag ?? startGridDrag(view, start);
      touch.current = { ...touch.current, point, drag: activeDrag };
      if (activeDrag.scrolling === 'edge') setAnimation('edge');
      activeDrag.updateDrag(point, view);
    } else if (phase === 'release') {
      drag?.finishDrag?.();
      editor.endGesture();
      swipedScroll.current = state;
      const target = getMomentumTarget(initialGeometry, state, event);
      setAnimation(drag?.scrolling === 'momentum' ? { origin: state, target, startMs: Date.now() } : null);
    } else if (phase === 'pinch') {
      const zoom = clamp(initialGeometry.zoom * (event.scale ?? 1), MIN_ZOOM, MAX_ZOOM);
      const focalTicks = start.x / initialGeometry.tickWidth;
      const scrollTick = initialGeometry.scrollTick + focalTicks * (1 - initialGeometry.zoom / zoom);
      updateGrid(editor, { zoom, fitsBar: false, scrollTick });
    }
  });

  function scrollAtEdge({ point, drag }: ActiveTouch) {
    const getOvershoot = (value: number, size: number) =>
      clamp((clamp(value, 0, size) - value) / 2, -MAX_EDGE_SCROLL_POINTS, MAX_EDGE_SCROLL_POINTS);
    const offset = { x: getOvershoot(point.x, geometry.width), y: getOvershoot(point.y, geometry.height) };
    if (offset.x === 0 && offset.y === 0) return;
    drag?.updateDrag(point, view);
    updateGrid(editor, geometry.getDraggedScroll(offset));
  }

  function advanceMomentum({ origin, target, startMs }: Momentum) {
    const { scrollTick, scrollRow } = getGridStore(editor).getState();
    if (scrollTick !== swipedScroll.current.scrollTick || scrollRow !== swipedScroll.current.scrollRow)
      return setAnimation(null);
    const remainder = (1 - clamp((Date.now() - startMs) / MOMENTUM_DURATION_MS, 0, 1)) ** 3;
    swipedScroll.current = {
      scrollTick: target.scrollTick + (origin.scrollTick - target.scrollTick) * remainder,
      scrollRow: target.scrollRow + (origin.scrollRow - target.scrollRow) * remainder,
    };
    updateGrid(editor, swipedScroll.current);
    if (remainder === 0) setAnimation(null);
  }

  useAnimationFrames(animation !== null, () => {
    if (animation === 'edge' && touch.current) scrollAtEdge(touch.current);
    else if (animation && animation !== 'edge') advanceMomentum(animation);
  });

  useEffect(() => touchEvents.addListener(handleEvent), [touchEvents, handleEvent]);
}
