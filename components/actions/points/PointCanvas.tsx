import { useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Text as SvgText } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';

import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useTouchPosition } from '../../../hooks/useTouchPosition';
import type { Point } from '../../../services/actions/nativeGesture';
import type { ScreenSize } from '../../../services/common/screen';
import { choosePointIndex, clampToScreen } from '../../../services/macros/pointPlacement';
import { CanvasBackground } from '../../screenshots/CanvasBackground';
import { FingerPath } from './FingerPath';

const GRAB_RADIUS_DP = 20;

/** All positions are in pixels of `screen`. */
type PointCanvasProps = {
  screen: ScreenSize;
  screenshotUri: string | undefined;
  /** A marker with no `position` is not placed yet. `symbol` is one or two characters. */
  markers: readonly { symbol: string; position: Point | undefined }[];
  fingerPaths: readonly Point[][];
  onMoveMarker(index: number, position: Point): void;
};

function Marker({ symbol, x, y }: Point & { symbol: string }) {
  const { colors, fonts } = useTheme();
  return (
    <G>
      <Circle cx={x} cy={y} r={10} fill={colors.accent} stroke={colors.surface} strokeWidth={2} />
      <SvgText
        x={x}
        y={y + 4}
        fill={colors.onAccent}
        fontFamily={fonts.mono}
        fontSize={12}
        textAnchor="middle"
      >
        {symbol}
      </SvgText>
    </G>
  );
}

/** The phone's screen, scaled to fit its parent. The coordinate fields are its accessible form. */
export function PointCanvas({
  screen,
  screenshotUri,
  markers,
  fingerPaths,
  onMoveMarker,
}: PointCanvasProps) {
  const [area, handleLayout] = useLayoutSize();
  const { locateStart, locateMove } = useTouchPosition();
  const draggedIndexRef = useRef(0);
  const scale = Math.min(area.width / screen.width, area.height / screen.height);
  const size = { width: screen.width * scale, height: screen.height * scale };
  const convertToDp = ({ x, y }: Point) => ({ x: x * scale, y: y * scale });
  const convertToPixels = ({ x, y }: Point) =>
    clampToScreen({ x: x / scale, y: y / scale }, screen);

  function handleTouchStart(event: GestureResponderEvent) {
    const position = convertToPixels(locateStart(event));
    const positions = markers.map((marker) => marker.position);
    draggedIndexRef.current = choosePointIndex(positions, position, GRAB_RADIUS_DP / scale);
    onMoveMarker(draggedIndexRef.current, position);
    // On Android, true stops the surrounding ScrollView from taking over the drag.
    return true;
  }

  return (
    <Area onLayout={handleLayout}>
      {scale > 0 && (
        <Frame
          aria-hidden
          testID="point-canvas"
          style={size}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={handleTouchStart}
          onResponderMove={(event) =>
            onMoveMarker(draggedIndexRef.current, convertToPixels(locateMove(event)))
          }
        >
          <Drawing style={StyleSheet.absoluteFill}>
            <CanvasBackground screenshotUri={screenshotUri} />
            <Svg {...size} style={StyleSheet.absoluteFill}>
              {fingerPaths.map((points, index) => (
                <FingerPath key={index} points={points.map(convertToDp)} />
              ))}
              {markers.map(
                ({ symbol, position }, index) =>
                  position && <Marker key={index} symbol={symbol} {...convertToDp(position)} />,
              )}
            </Svg>
          </Drawing>
        </Frame>
      )}
    </Area>
  );
}

const Area = styled(View)`
  flex: 1;
  align-self: stretch;
  align-items: center;
  justify-content: center;
`;

const Frame = styled(View)`
  border-radius: ${({ theme }) => theme.radius.small}px;
  background-color: ${({ theme }) => theme.colors.sunken};
  overflow: hidden;
`;

// A touch's location is relative to the view that it hits, so only the frame may be hit.
const Drawing = styled(View)`
  pointer-events: none;
`;
