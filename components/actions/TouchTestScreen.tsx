import { useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { styled } from 'styled-components/native';

import type { Point } from '../../services/actions/nativeGesture';
import { Button, DotGrid, Text } from '../ui';
import { FullScreenModal } from './FullScreenModal';
import { FingerPath } from './points/FingerPath';

const MAX_TRAIL_COUNT = 20;

type TouchTestScreenProps = { isRunning: boolean; onShow(): void; onClose(): void };

function getTouchPosition({ nativeEvent }: GestureResponderEvent): Point {
  return { x: nativeEvent.locationX, y: nativeEvent.locationY };
}

/** Receives and draws a test's injected touches, which would otherwise operate the editor. */
export function TouchTestScreen({ isRunning, onShow, onClose }: TouchTestScreenProps) {
  const [trails, setTrails] = useState<Point[][]>([]);

  function startTrail(event: GestureResponderEvent) {
    const position = getTouchPosition(event);
    setTrails((olderTrails) => [[position], ...olderTrails].slice(0, MAX_TRAIL_COUNT));
  }

  function extendTrail(event: GestureResponderEvent) {
    const position = getTouchPosition(event);
    setTrails(([trail = [], ...olderTrails]) => [[...trail, position], ...olderTrails]);
  }

  return (
    <FullScreenModal
      title="Touch test"
      button={<Button label={isRunning ? 'Stop' : 'Done'} onPress={onClose} />}
      onShow={onShow}
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        Test touches land on this empty screen, so they can’t press anything.
      </Text>
      <TouchArea
        onStartShouldSetResponder={() => true}
        onResponderGrant={startTrail}
        onResponderMove={extendTrail}
      >
        <Drawing style={StyleSheet.absoluteFill} aria-hidden>
          <DotGrid />
          <Svg width="100%" height="100%">
            {trails.map((points, index) => (
              <FingerPath key={index} points={points} />
            ))}
          </Svg>
        </Drawing>
      </TouchArea>
    </FullScreenModal>
  );
}

const TouchArea = styled(View)`
  flex: 1;
  margin: 0px -${({ theme }) => theme.space.large}px;
`;

const Drawing = styled(View)`
  pointer-events: none;
`;
