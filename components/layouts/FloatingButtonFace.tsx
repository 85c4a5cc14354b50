import { StyleSheet, Text, View } from 'react-native';

import { FONTS } from '../../contexts/theme';
import { getLabelColor, getLabelSizeDp, LINE_HEIGHT_EM } from '../../services/layouts/buttonLabel';
import type { FloatingButton } from '../../services/model/layout';

const CORNER_RADIUS_FRACTIONS = { CIRCLE: 0.5, SQUARE: 0.28 } as const;
const LABEL_PADDING_FRACTION = 0.08;

type FloatingButtonFaceProps = {
  button: Pick<FloatingButton, 'label' | 'color' | 'shape'>;
  /** The width and height to draw at, in dp. */
  size: number;
  opacity?: number;
};

export function getCornerRadius(shape: FloatingButton['shape'], size: number): number {
  return size * CORNER_RADIUS_FRACTIONS[shape];
}

/** Draws a floating button as the overlay does. Decorative, and independent of the theme. */
export function FloatingButtonFace({ button, size, opacity }: FloatingButtonFaceProps) {
  const { label, color, shape } = button;
  const fontSize = getLabelSizeDp({ label, sizeDp: size });
  const faceStyle = {
    width: size,
    height: size,
    paddingHorizontal: size * LABEL_PADDING_FRACTION,
    borderRadius: getCornerRadius(shape, size),
    backgroundColor: color,
    opacity,
  };
  const labelStyle = {
    color: getLabelColor(color),
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT_EM,
  };
  return (
    <View aria-hidden style={[styles.face, faceStyle]}>
      <Text allowFontScaling={false} selectable={false} style={[styles.label, labelStyle]}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The border keeps a button visible on a background of its own colour.
  face: {
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: 'rgba(128, 128, 128, 0.35)',
  },
  label: { fontFamily: FONTS.semiBold, textAlign: 'center', includeFontPadding: false },
});
