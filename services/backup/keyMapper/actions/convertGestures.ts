import { splitCommaList } from '../../../actions/intents/extras';
import { getActionDefinition } from '../../../actions/registry';
import type { ActionContext } from '../../../actions/types';
import type { ActionConversion, ActionConverter } from '../conversion';
import { parseSourceNumber, translateValue } from '../sourceValues';

const DEFAULT_DURATION_MS = '250';

/** Key Mapper names a pinch after the zoom: its PINCH_IN moves the fingers apart. */
const PINCH_DIRECTIONS = { PINCH_IN: 'OUT', PINCH_OUT: 'IN' };

function parsePoint(x: string | undefined, y: string | undefined) {
  return { x: parseSourceNumber(x), y: parseSourceNumber(y) };
}

/**
 * The source stores no screen size, so a gesture gets none and keeps its pixels. The exception is
 * one that fits only the rotated screen, which would otherwise fail validation.
 */
function fitToScreen(conversion: ActionConversion, phone: ActionContext): ActionConversion {
  const { type, params = {} } = conversion;
  const rotatedParams = {
    ...params,
    screen: { width: phone.screen.height, height: phone.screen.width },
  };
  const validParams = [params, rotatedParams].find(
    (candidate) => getActionDefinition(type).validate(candidate, phone).length === 0,
  );
  return { type, params: validParams ?? params };
}

export const convertTap: ActionConverter = ({ data }, phone) => {
  const [x, y] = splitCommaList(data);
  return fitToScreen({ type: 'TAP', params: parsePoint(x, y) }, phone);
};

export const convertSwipe: ActionConverter = ({ data }, phone) => {
  const [startX, startY, endX, endY, fingers = '1', ms = DEFAULT_DURATION_MS] =
    splitCommaList(data);
  const params = {
    start: parsePoint(startX, startY),
    end: parsePoint(endX, endY),
    fingers: parseSourceNumber(fingers),
    ms: parseSourceNumber(ms),
  };
  return fitToScreen({ type: 'SWIPE', params }, phone);
};

export const convertPinch: ActionConverter = ({ data }, phone) => {
  const [x, y, distance, direction, fingers = '2', ms = DEFAULT_DURATION_MS] = splitCommaList(data);
  if (!direction) return { missingFeature: 'tell the direction of its pinch' };
  const params = {
    centre: parsePoint(x, y),
    distance: parseSourceNumber(distance),
    direction: translateValue(PINCH_DIRECTIONS, direction),
    fingers: parseSourceNumber(fingers),
    ms: parseSourceNumber(ms),
  };
  return fitToScreen({ type: 'PINCH', params }, phone);
};
