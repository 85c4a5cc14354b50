import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg from 'react-native-svg';
import { styled } from 'styled-components/native';

import { useTouchPosition } from '../../hooks/useTouchPosition';
import type { Point } from '../../services/actions/nativeGesture';
import type { TestTarget } from '../../services/macros/testTarget';
import { Button, DotGrid, Text, TextField } from '../ui';
import { FullScreenModal } from './FullScreenModal';
import { FingerPath } from './points/FingerPath';

/** Lets the new window receive the input focus, and its text field connect to the keyboard. */
const START_DELAY_MS = 500;
const MAX_TRAIL_COUNT = 20;

function TouchTrails() {
  const { locateStart, locateMove } = useTouchPosition();
  const [trails, setTrails] = useState<Point[][]>([]);

  function startTrail(event: GestureResponderEvent) {
    const position = locateStart(event);
    setTrails((olderTrails) => [[position], ...olderTrails].slice(0, MAX_TRAIL_COUNT));
  }

  function extendTrail(event: GestureResponderEvent) {
    const position = locateMove(event);
    setTrails(([trail = [], ...olderTrails]) => [[...trail, position], ...olderTrails]);
  }

  return (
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
  );
}

type TestScreenProps = { target: TestTarget; isRunning: boolean; onReady(): void; onClose(): void };

/** Covers the editor, and receives the touches, keys and text that a test injects. */
export function TestScreen({ target, isRunning, onReady, onClose }: TestScreenProps) {
  const [isShown, setIsShown] = useState(false);
  const [text, setText] = useState('Sample text ');

  const handleReady = useEffectEvent(onReady);
  useEffect(() => {
    if (!isShown) return undefined;
    const timer = setTimeout(() => handleReady(), START_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isShown]);

  return (
    <FullScreenModal
      title="Test screen"
      button={<Button label={isRunning ? 'Stop' : 'Done'} onPress={onClose} />}
      onShow={() => setIsShown(true)}
      onClose={onClose}
    >
      <Text variant="caption" color="muted">
        Touches and keys land here, so they can&apos;t change your key map. Turning the screen off
        stops any touches.
      </Text>
      {target === 'TEXT_FIELD' && (
        <TextField label="Practice field" multiline autoFocus value={text} onChangeText={setText} />
      )}
      <TouchTrails />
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
