import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo } from 'react';
import { styled } from 'styled-components/native';

import type { FloatingButton } from '../../services/model/layout';
import { getArrowKeyProps, getCustomActionProps, Touchable, type Direction } from '../ui';
import { FloatingButtonFace, getCornerRadius } from './FloatingButtonFace';

/** The selection ring's width plus its distance from the button. */
const RING_OUTSET_DP = 4;

export const NUDGES = [
  { label: 'Move left', icon: ArrowLeft, direction: { x: -1, y: 0 } },
  { label: 'Move up', icon: ArrowUp, direction: { x: 0, y: -1 } },
  { label: 'Move down', icon: ArrowDown, direction: { x: 0, y: 1 } },
  { label: 'Move right', icon: ArrowRight, direction: { x: 1, y: 0 } },
];

export function describeButton({ label, xPct, yPct }: FloatingButton): string {
  const name = label.trim() ? `Button ${label}` : 'Button with no label';
  return `${name}, ${Math.round(xPct * 100)}% from left, ${Math.round(yPct * 100)}% from top`;
}

type CanvasButtonProps = {
  button: FloatingButton;
  /** The centre, in dp of the phone's screen. */
  x: number;
  y: number;
  /** Canvas dp for each dp of the phone's screen. */
  scale: number;
  isSelected: boolean;
  onSelect(buttonId: string): void;
  onNudge(button: FloatingButton, direction: Direction): void;
};

export const CanvasButton = memo(function CanvasButton({
  button,
  x,
  y,
  scale,
  isSelected,
  onSelect,
  onNudge,
}: CanvasButtonProps) {
  const size = button.sizeDp * scale;
  const offset = size / 2 + RING_OUTSET_DP;
  return (
    <Ring
      role="radio"
      aria-label={describeButton(button)}
      aria-checked={isSelected}
      onPress={() => onSelect(button.id)}
      {...getArrowKeyProps((direction) => onNudge(button, direction))}
      {...getCustomActionProps(
        NUDGES.map(({ label, direction }) => ({
          label,
          onPress: () => onNudge(button, direction),
        })),
      )}
      $isSelected={isSelected}
      style={{
        left: x * scale - offset,
        top: y * scale - offset,
        borderRadius: getCornerRadius(button.shape, size) + RING_OUTSET_DP,
      }}
    >
      <FloatingButtonFace button={button} size={size} opacity={button.opacity} />
    </Ring>
  );
});

const Ring = styled(Touchable)<{ $isSelected: boolean }>`
  position: absolute;
  padding: ${RING_OUTSET_DP / 2}px;
  border: ${RING_OUTSET_DP / 2}px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colors.accent : 'transparent')};
`;
