import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { formatCount } from '../../services/common/format';
import { Text } from '../ui';

const STROKE_WIDTH_DP = 6;
const TICK_MS = 33;

/** Counts down from `durationMs`, starting when it mounts. */
export function CountdownRing({ durationMs, sizeDp }: { durationMs: number; sizeDp: number }) {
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
  const centerDp = sizeDp / 2;
  const radiusDp = (sizeDp - STROKE_WIDTH_DP) / 2;
  const circumferenceDp = 2 * Math.PI * radiusDp;
  const circleProps = {
    cx: centerDp,
    cy: centerDp,
    r: radiusDp,
    strokeWidth: STROKE_WIDTH_DP,
    fill: 'none',
  };
  return (
    <Container
      $sizeDp={sizeDp}
      accessible
      role="timer"
      aria-label={`${formatCount(remainingSeconds, 'second')} left`}
    >
      <Svg width={sizeDp} height={sizeDp} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.sunken} />
        <Circle
          {...circleProps}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={circumferenceDp}
          strokeDashoffset={circumferenceDp * (1 - remainingFraction)}
          transform={`rotate(-90 ${centerDp} ${centerDp})`}
        />
      </Svg>
      <Text variant="monoLarge">{remainingSeconds}</Text>
    </Container>
  );
}

const Container = styled(View)<{ $sizeDp: number }>`
  align-items: center;
  justify-content: center;
  width: ${({ $sizeDp }) => $sizeDp}px;
  height: ${({ $sizeDp }) => $sizeDp}px;
`;
