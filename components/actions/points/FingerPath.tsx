import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Point } from '../../../services/actions/nativeGesture';

const LINE_WIDTH_DP = 3;
const OUTLINE_WIDTH_DP = 6;
const ARROW_LENGTH_DP = 8;
const ARROW_ANGLE_RADIANS = Math.PI / 5;

function buildLineData(points: readonly Point[]): string {
  return points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');
}

/** The arrow sits halfway along the last segment, where a handle at the end does not cover it. */
function buildArrowData(points: readonly Point[]): string {
  const [from, to] = points.slice(-2);
  if (!from || !to || (from.x === to.x && from.y === to.y)) return '';
  const angle = Math.atan2(to.y - from.y, to.x - from.x);
  const tip = {
    x: (from.x + to.x + ARROW_LENGTH_DP * Math.cos(angle)) / 2,
    y: (from.y + to.y + ARROW_LENGTH_DP * Math.sin(angle)) / 2,
  };
  const getWingEnd = (offset: number) => ({
    x: tip.x - ARROW_LENGTH_DP * Math.cos(angle + offset),
    y: tip.y - ARROW_LENGTH_DP * Math.sin(angle + offset),
  });
  return buildLineData([getWingEnd(ARROW_ANGLE_RADIANS), tip, getWingEnd(-ARROW_ANGLE_RADIANS)]);
}

/** One finger's movement, in dp. The outline keeps it visible on any screenshot. */
export function FingerPath({ points }: { points: readonly Point[] }) {
  const { colors } = useTheme();
  const [start] = points;
  if (!start) return null;
  const pathData = buildLineData(points) + buildArrowData(points);
  return (
    <G testID="finger-path" fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathData} stroke={colors.surface} strokeWidth={OUTLINE_WIDTH_DP} />
      <Path d={pathData} stroke={colors.accent} strokeWidth={LINE_WIDTH_DP} />
      <Circle cx={start.x} cy={start.y} r={points.length === 1 ? 8 : 3} fill={colors.accent} />
    </G>
  );
}
