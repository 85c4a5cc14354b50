import { createId } from '../common/createId';
import { PALETTE } from '../common/palette';
import { buttonLabelSchema, type FloatingButton, type FloatingLayout } from '../model/layout';
import { createTimestamp } from '../model/timestamp';
import { findFreePosition, type SizeDp } from './placement';

const DEFAULT_BUTTON_STYLE = {
  sizeDp: 56,
  opacity: 0.85,
  color: PALETTE[0].color,
  shape: 'CIRCLE',
} as const;

function findUnusedName(
  formatName: (index: number) => string,
  usedNames: readonly string[],
): string {
  let index = 1;
  while (usedNames.includes(formatName(index))) index += 1;
  return formatName(index);
}

export function createLayout(existingLayouts: readonly FloatingLayout[]): FloatingLayout {
  const name = findUnusedName(
    (index) => `Layout ${index}`,
    existingLayouts.map((layout) => layout.name),
  );
  return { id: createId(), name, buttons: [], createdAt: createTimestamp() };
}

/** Creates a button in a free position, styled like the layout's last button. */
export function createButton(
  { id: layoutId, buttons }: FloatingLayout,
  screen: SizeDp,
): FloatingButton {
  const { sizeDp, opacity, color, shape } = buttons.at(-1) ?? DEFAULT_BUTTON_STYLE;
  const label = findUnusedName(
    String,
    buttons.map((button) => button.label),
  );
  return {
    id: createId(),
    layoutId,
    label,
    ...findFreePosition(sizeDp, buttons, screen),
    sizeDp,
    opacity,
    color,
    shape,
  };
}

export function findLabelError(label: string): string | undefined {
  return buttonLabelSchema.safeParse(label).error?.issues[0]?.message;
}

/** An imported layout may have a blank name. */
export function getLayoutTitle({ name }: FloatingLayout): string {
  return name.trim() || 'Unnamed layout';
}
