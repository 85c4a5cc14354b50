import { reportIf } from '../defineAction';
import type { ActionParams } from '../fieldTypes';
import { MAX_STROKE_COUNT } from '../gestures/createGesture';
import type { ScreenReaderGesture } from '../gestures/screenReaderGesture';
import type { ActionContext, ParamError } from '../types';
import { defineMultiChoice, defineSwitch, DIRECTION_LABELS } from './choiceParams';
import { defineNumber } from './numberParams';

export const MULTI_FINGER_MIN_API = 30;
const MAX_DIRECTION_COUNT = 2;

export function defineScreenReaderGesture(
  isVisible: (params: ActionParams) => boolean = () => true,
) {
  const hasDirections = ({ directions }: ActionParams) =>
    Array.isArray(directions) && directions.length > 0;
  return {
    fingers: defineNumber({ label: 'Fingers', min: 1, max: 4, defaultValue: 1, isVisible }),
    directions: defineMultiChoice({
      label: 'Swipe',
      hint: 'Choose one or two directions, in order. Choose none to tap instead.',
      choices: DIRECTION_LABELS,
      minCount: 0,
      defaultValue: [],
      isVisible,
    }),
    taps: defineNumber({
      label: 'Taps',
      min: 1,
      max: 3,
      defaultValue: 1,
      isVisible: (params) => isVisible(params) && !hasDirections(params),
    }),
    hold: defineSwitch({ label: 'Hold at the end', isVisible }),
  };
}

export function checkScreenReaderGesture(
  { fingers, directions, taps }: ScreenReaderGesture,
  { apiLevel }: ActionContext,
): ParamError[] {
  return [
    ...reportIf(
      fingers > 1 && apiLevel < MULTI_FINGER_MIN_API,
      'fingers',
      'Several fingers need Android 11 or later',
    ),
    ...reportIf(
      directions.length > MAX_DIRECTION_COUNT,
      'directions',
      'Choose at most two directions',
    ),
    ...reportIf(
      directions.length === 0 && fingers * taps > MAX_STROKE_COUNT,
      'taps',
      `Fingers times taps can be ${MAX_STROKE_COUNT} at most`,
    ),
  ];
}
