import type { ActionField, ActionParams, ParamPath, PointHandle } from '../actions/fieldTypes';
import { hasPrefix } from './paramPaths';

export const SELECTOR_INDEX_LABEL = 'Matches to skip';

export function getSelectorTextLabel(field: ActionField): string {
  return `${field.label} text`;
}

/** Returns the name of the item at `index`. `itemNames` repeat in order. */
export function getItemName(itemNames: readonly string[], index: number): string {
  return itemNames[index % itemNames.length] ?? '';
}

/** Returns a label such as "Level 2". Each name has its own numbering, and an only item has none. */
export function getItemLabel(
  itemNames: readonly string[],
  index: number,
  itemCount: number,
): string {
  const name = getItemName(itemNames, index);
  return itemCount > 1 ? `${name} ${Math.floor(index / itemNames.length) + 1}` : name;
}

export function getExtraLabel(index: number, part: string): string {
  return `Extra ${index + 1} ${part}`;
}

export function createListHandles(name: string, count: number): PointHandle[] {
  return Array.from({ length: count }, (_, index) => ({
    label: `Point ${index + 1}`,
    xPath: [name, index, 'x'],
    yPath: [name, index, 'y'],
  }));
}

export function getCoordinateInputs({ label, xPath, yPath }: PointHandle) {
  return [
    { label: `${label} X`, path: xPath },
    { label: `${label} Y`, path: yPath },
  ];
}

function findCoordinateLabel(handles: readonly PointHandle[], path: ParamPath): string | undefined {
  return handles.flatMap(getCoordinateInputs).find((input) => hasPrefix(input.path, path))?.label;
}

/** Returns the on-screen label of the input that edits `path`, if `field` has that input. */
export function findInputLabel(
  field: ActionField,
  path: ParamPath,
  params: ActionParams,
): string | undefined {
  if (field.kind === 'points') return findCoordinateLabel(field.handles, path);
  const [name, key, part] = path;
  if (name !== field.name) return undefined;
  const value = params[field.name];
  // The form draws one empty item for an absent list.
  const itemCount = Array.isArray(value) ? value.length : 1;
  switch (field.kind) {
    case 'pointList':
      return findCoordinateLabel(createListHandles(field.name, itemCount), path);
    case 'numberList':
      return getItemLabel(field.itemNames, Number(key ?? 0), itemCount);
    case 'intentExtras':
      return part === undefined ? field.label : getExtraLabel(Number(key), String(part));
    case 'selector':
      return key === 'index' ? SELECTOR_INDEX_LABEL : getSelectorTextLabel(field);
    default:
      return field.label;
  }
}
