import {useRef, useState, type DOMAttributes, type PointerEvent} from 'react';
import type {Point} from './camera';

const DRAG_THRESHOLD_PIXELS = 4;
const ZERO: Point = {x: 0, y: 0};

interface Drag {
  /** The displacement of the drag in progress. */
  delta: Point;
  handlers: DOMAttributes<HTMLElement>;
}

/** Tracks a pointer drag. A shorter movement than the threshold stays a click. */
export function useDrag(onDrop: (delta: Point) => void): Drag {
  const origin = useRef<Point | null>(null);
  const hasDragged = useRef(false);
  const [delta, setDelta] = useState(ZERO);

  function getDelta(event: PointerEvent): Point {
    return origin.current
      ? {
          x: event.clientX - origin.current.x,
          y: event.clientY - origin.current.y,
        }
      : ZERO;
  }

  function resetDrag(): void {
    origin.current = null;
    setDelta(ZERO);
  }

  return {
    delta,
    handlers: {
      onPointerDown(event) {
        event.stopPropagation();
        origin.current = {x: event.clientX, y: event.clientY};
        hasDragged.current = false;
      },
      onPointerMove(event) {
        const nextDelta = getDelta(event);
        if (
          event.buttons > 0 &&
          Math.hypot(nextDelta.x, nextDelta.y) > DRAG_THRESHOLD_PIXELS
        ) {
          event.currentTarget.setPointerCapture(event.pointerId);
          hasDragged.current = true;
          setDelta(nextDelta);
        }
      },
      onPointerUp(event) {
        if (origin.current && hasDragged.current) {
          onDrop(getDelta(event));
        }
        resetDrag();
      },
      onPointerCancel: resetDrag,
      onClickCapture(event) {
        if (hasDragged.current) {
          event.stopPropagation();
          hasDragged.current = false;
        }
      },
    },
  };
}
