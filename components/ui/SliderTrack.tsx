import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';

import { useLayoutSize } from '../../hooks/useLayoutSize';

const THUMB_SIZE_DP = 20;
/** A drag must be horizontal for this distance, so that scrolling over a slider leaves it alone. */
const TOUCH_SLOP_DP = 6;

type SliderTrackProps = ViewProps & {
  /** The thumb's position, from 0 to 1. */
  fraction: number;
  /** `fraction` is outside 0 to 1 when the touch is beyond an end of the track. */
  onSlide(fraction: number): void;
  onSlideEnd(fraction: number): void;
};

export function SliderTrack({ fraction, onSlide, onSlideEnd, ...viewProps }: SliderTrackProps) {
  const [{ width }, handleLayout] = useLayoutSize();
  const getFraction = (x: number) => (x - THUMB_SIZE_DP / 2) / (width - THUMB_SIZE_DP);

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-TOUCH_SLOP_DP, TOUCH_SLOP_DP])
    .failOffsetY([-2 * TOUCH_SLOP_DP, 2 * TOUCH_SLOP_DP])
    .onUpdate(({ x }) => onSlide(getFraction(x)))
    .onEnd(({ x }) => onSlideEnd(getFraction(x)));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(TOUCH_SLOP_DP)
    .onStart(({ x }) => onSlideEnd(getFraction(x)));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <Target onLayout={handleLayout} collapsable={false} {...viewProps}>
        <Rail>
          <Fill style={{ width: `${fraction * 100}%` }} />
          <Thumb style={{ left: `${fraction * 100}%` }} />
        </Rail>
      </Target>
    </GestureDetector>
  );
}

const Target = styled(View)`
  flex: 1;
  justify-content: center;
  height: ${({ theme }) => theme.size.touchTarget}px;
  padding: 0px ${THUMB_SIZE_DP / 2}px;
  border-radius: ${({ theme }) => theme.radius.control}px;
`;

const Rail = styled(View)`
  justify-content: center;
  height: 6px;
  border-radius: 3px;
  background-color: ${({ theme }) => theme.colors.line};
`;

const Fill = styled(Rail)`
  background-color: ${({ theme }) => theme.colors.accent};
`;

const Thumb = styled(View)`
  position: absolute;
  width: ${THUMB_SIZE_DP}px;
  height: ${THUMB_SIZE_DP}px;
  margin-left: -${THUMB_SIZE_DP / 2}px;
  border-radius: ${({ theme }) => theme.radius.pill}px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
