import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { Point } from '../services/actions/nativeGesture';

/**
 * Locates a touch relative to the view where it started. On Android, the `locationX` of a move is
 * relative to whichever view is under the finger by then.
 */
export function useTouchPosition() {
  const originRef = useRef({ x: 0, y: 0 });
  return {
    locateStart({
      nativeEvent: { pageX, pageY, locationX, locationY },
    }: GestureResponderEvent): Point {
      originRef.current = { x: pageX - locationX, y: pageY - locationY };
      return { x: locationX, y: locationY };
    },
    locateMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): Point {
      return { x: pageX - originRef.current.x, y: pageY - originRef.current.y };
    },
  };
}
