import { useEffect, useRef, useState } from 'react';
import type { DraggableFlatListProps } from 'react-native-draggable-flatlist';
import type { FlatList } from 'react-native-gesture-handler';

const EDGE_THRESHOLD_DP = 16;
const SCROLL_STEP_DP = 80;
const SCROLL_INTERVAL_MS = 150;
/** In list heights. The start of a drag renders every row in the window again, so it is small. */
const MIN_WINDOW_SIZE = 2;
/** No distance to an edge is negative. */
const DISABLED_THRESHOLD = -1;

type DragValues = Parameters<NonNullable<DraggableFlatListProps<unknown>['onAnimValInit']>>[0];

/** Returns -1 if the dragged row is at the list's top edge, 1 at its bottom edge, and else 0. */
function getEdgeDirection(values: DragValues): number {
  const topDistance = values.hoverOffset.value - values.scrollOffset.value;
  const bottomDistance = values.containerSize.value - topDistance - values.activeCellSize.value;
  if (topDistance <= EDGE_THRESHOLD_DP) return -1;
  return bottomDistance <= EDGE_THRESHOLD_DP ? 1 : 0;
}

/** The list unmounts the dragged row if its original position leaves the render window. */
function getWindowSize(scrolledDistanceDp: number, listHeightDp: number): number {
  return MIN_WINDOW_SIZE + 2 * Math.ceil(Math.abs(scrolledDistanceDp) / listHeightDp);
}

/**
 * Returns the props that replace a draggable list's own auto-scroll. In the first frame of a drag,
 * that one counts earlier scrolling as movement of the row, so a scrolled list jumps.
 */
export function useDragAutoScroll<Item>(isDragging: boolean) {
  const listRef = useRef<FlatList<Item>>(null);
  const valuesRef = useRef<DragValues>(undefined);
  const [windowSize, setWindowSize] = useState(MIN_WINDOW_SIZE);

  useEffect(() => {
    const values = valuesRef.current;
    if (!isDragging || !values) return undefined;
    const initialOffset = values.scrollOffset.value;
    const timer = setInterval(() => {
      const step = getEdgeDirection(values) * SCROLL_STEP_DP;
      const offset = Math.max(0, values.scrollOffset.value + step);
      if (offset === values.scrollOffset.value) return;
      setWindowSize(getWindowSize(offset - initialOffset, values.containerSize.value));
      listRef.current?.scrollToOffset({ offset });
    }, SCROLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      setWindowSize(MIN_WINDOW_SIZE);
    };
  }, [isDragging]);

  return {
    ref: listRef,
    windowSize,
    autoscrollThreshold: DISABLED_THRESHOLD,
    onAnimValInit(values: DragValues) {
      valuesRef.current = values;
    },
  };
}
