import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { formatCount } from '../../services/common/format';
import { Text } from '../ui';

const SIZE_DP = 72;
const STROKE_WIDTH_DP = 6;
const CENTER_DP = SIZE_DP / 2;
const RADIUS_DP = (SIZE_DP - STROKE_WIDTH_DP) / 2;
const CIRCUMFERENCE_DP = 2 * Math.PI * RADIUS_DP;
const CIRCLE_PROPS = {
  cx: CENTER_DP,
  cy: CENTER_DP,
  r: RADIUS_DP,
  strokeWidth: STROKE_WIDTH_DP,
  fill: 'none',
};
const TICK_MS = 33;

/** Counts down from `durationMs`, starting when it mounts. */
export function CountdownRing({ durationMs }: { durationMs: number }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [remainingMs, setRemainingMs] = useState(durationMs);

  useEffect(() => {
    const deadlineMs = performance.now() + durationMs;
    const timer = setInterval(
      () => setRemainingMs(Math.max(deadlineMs - performance.now(), 0)),
      TICK_MS,
    );
    return () => clearInterval(timer);
  }, [durationMs]);

  const remainingSeconds = Math.ceil(remainingMs / 1000);
  const remainingFraction = (isMotionReduced ? remainingSeconds * 1000 : remainingMs) / durationMs;
  return (
    <Container
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
    >
      <Svg width={SIZE_DP} height={SIZE_DP} style={StyleSheet.absoluteFill}>
        <Circle {...CIRCLE_PROPS} stroke={colors.sunken} />
        <Circle
          {...CIRCLE_PROPS}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE_DP}
          strokeDashoffset={CIRCUMFERENCE_DP * (1 - remainingFraction)}
          transform={`rotate(-90 ${CENTER_DP} ${CENTER_DP})`}
        />
      </Svg>
      <Text variant="monoLarge">{remainingSeconds}</Text>
    </Container>
  );
}

const Container = styled(View)`
  align-items: center;
  justify-content: center;
  width: ${SIZE_DP}px;
  height: ${SIZE_DP}px;
`;
