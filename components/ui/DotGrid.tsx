import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Defs, Pattern, Rect, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const DOT_SPACING_DP = 16;

/** Fills its parent with dots: the background of a canvas that has no screenshot. */
export function DotGrid() {
  const { colors } = useTheme();
  const patternId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={DOT_SPACING_DP}
            height={DOT_SPACING_DP}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={DOT_SPACING_DP / 2} cy={DOT_SPACING_DP / 2} r={1} fill={colors.line} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}
