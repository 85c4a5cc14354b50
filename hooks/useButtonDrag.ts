import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useTheme } from 'styled-components/native';

import {
  findButtonAt,
  getButtonCenter,
  getButtonPosition,
  snapCenter,
  type ButtonPosition,
  type PointDp,
  type SizeDp,
  type SnapResult,
} from '../services/layouts/placement';
import type { FloatingButton } from '../services/model/layout';

/** Both are distances under the finger, whatever the canvas's scale. */
const SNAP_THRESHOLD_DP = 5;
const DRAG_THRESHOLD_DP = 4;

export type ButtonDragOptions = {
  buttons: readonly FloatingButton[];
  screen: SizeDp;
  /** Canvas dp for each dp of the phone's screen. */
  scale: number;
  onSelect(buttonId: string): void;
  onMove(buttonId: string, position: ButtonPosition): void;
};

/**
 * Returns one gesture for a whole canvas, and the drag in progress. The nearest button takes the
 * touch, so each has a full-size touch target however small it is drawn.
 */
export function useButtonDrag({ buttons, screen, scale, onSelect, onMove }: ButtonDragOptions) {
  const { size } = useTheme();
  const originRef = useRef<{ button: FloatingButton; touch: PointDp }>(undefined);
  const [drag, setDrag] = useState<SnapResult & { buttonId: string }>();

  function handleBegin({ x, y }: PointDp) {
    const button = findButtonAt(
      { x: x / scale, y: y / scale },
      buttons,
      screen,
      size.touchTarget / scale,
    );
    originRef.current = button && { button, touch: { x, y } };
    if (button) onSelect(button.id);
  }

  function getDrag({ x, y }: PointDp) {
    if (!originRef.current) return undefined;
    const { button, touch } = originRef.current;
    const start = getButtonCenter(button, screen);
    const center = { x: start.x + (x - touch.x) / scale, y: start.y + (y - touch.y) / scale };
    const otherButtons = buttons.filter(({ id }) => id !== button.id);
    const options = {
      sizeDp: button.sizeDp,
      otherButtons,
      screen,
      thresholdDp: SNAP_THRESHOLD_DP / scale,
    };
    return { buttonId: button.id, ...snapCenter(center, options) };
  }

  function handleEnd(touch: PointDp, isCompleted: boolean) {
    const finalDrag = getDrag(touch);
    if (finalDrag && isCompleted)
      onMove(finalDrag.buttonId, getButtonPosition(finalDrag.center, screen));
  }

  /* eslint-disable react-hooks/refs -- the builder stores these callbacks without calling them */
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD_DP)
    .onBegin(handleBegin)
    .onUpdate((touch) => setDrag(getDrag(touch)))
    .onEnd(handleEnd)
    .onFinalize(() => setDrag(undefined));
  /* eslint-enable react-hooks/refs */

  return { gesture, drag };
}
