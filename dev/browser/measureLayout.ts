import { UIManager, type MeasureLayoutOnSuccessCallback } from 'react-native';

function getPageOffset(element: HTMLElement): { left: number; top: number } {
  const parent = element.offsetParent;
  const origin = parent instanceof HTMLElement ? getPageOffset(parent) : { left: 0, top: 0 };
  return { left: origin.left + element.offsetLeft, top: origin.top + element.offsetTop };
}

/** Ignores scroll offsets, as Android does. Dragging a row of a scrolled list depends on that. */
function measureLayout(
  element: HTMLElement,
  ancestor: HTMLElement,
  _onFailure: () => void,
  onSuccess: MeasureLayoutOnSuccessCallback,
): void {
  const { left, top } = getPageOffset(element);
  const origin = getPageOffset(ancestor);
  onSuccess(left - origin.left, top - origin.top, element.offsetWidth, element.offsetHeight);
}

// react-native-web's own version subtracts the scroll offsets.
Object.assign(UIManager, { measureLayout });
