import { memo, useState } from 'react';
import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useDpadCapture } from '../../hooks/useDpadCapture';
import type { Direction } from '../../services/layouts/placement';
import type { FloatingButton } from '../../services/model/layout';
import type { DpadKey } from '../../services/Services';
import { getCustomActionProps, Touchable } from '../ui';
import { FloatingButtonFace, getCornerRadius } from './FloatingButtonFace';

/** The selection ring's width plus its distance from the button. */
const RING_OUTSET_DP = 4;

export const NUDGES = [
  { label: 'Move left', icon: 'arrow-left', dpadKey: 'LEFT', direction: { x: -1, y: 0 } },
  { label: 'Move up', icon: 'arrow-up', dpadKey: 'UP', direction: { x: 0, y: -1 } },
  { label: 'Move down', icon: 'arrow-down', dpadKey: 'DOWN', direction: { x: 0, y: 1 } },
  { label: 'Move right', icon: 'arrow-right', dpadKey: 'RIGHT', direction: { x: 1, y: 0 } },
] as const;

const MOVE_MODE_KEYS = ['LEFT', 'UP', 'DOWN', 'RIGHT', 'CENTER'] as const;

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
  // A D-pad has no Tab key, so a button that always captured the arrows would trap the focus.
  const [isInMoveMode, setIsInMoveMode] = useState(false);
  const dpadCapture = useDpadCapture(isInMoveMode ? MOVE_MODE_KEYS : undefined, handleKeyDown);
  useAnnouncement(isInMoveMode ? 'Move it with the arrow keys, then press Enter.' : undefined);

  function handleKeyDown(key: DpadKey) {
    const nudge = NUDGES.find(({ dpadKey }) => dpadKey === key);
    if (nudge) onNudge(button, nudge.direction);
    else setIsInMoveMode(false);
  }

  function handlePress() {
    onSelect(button.id);
    // A touch does not focus the button.
    setIsInMoveMode(dpadCapture.isFocused);
  }

  function handleBlur() {
    dpadCapture.handleBlur();
    setIsInMoveMode(false);
  }

  const size = button.sizeDp * scale;
  const offset = size / 2 + RING_OUTSET_DP;
  return (
    <Ring
      role="radio"
      aria-label={describeButton(button)}
      aria-checked={isSelected}
      onPress={handlePress}
      onFocus={dpadCapture.handleFocus}
      onBlur={handleBlur}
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
        borderStyle: isInMoveMode ? 'dashed' : 'solid',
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
