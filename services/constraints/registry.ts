import { APP_CONSTRAINTS } from './catalogue/apps';
import { DEVICE_CONSTRAINTS } from './catalogue/devices';
import { SCREEN_CONSTRAINTS } from './catalogue/screen';
import { SOUND_CONSTRAINTS } from './catalogue/sound';
import { TIME_AND_LAYER_CONSTRAINTS } from './catalogue/timeAndLayers';

export const CONSTRAINT_DEFINITIONS = [
  ...APP_CONSTRAINTS,
  ...SCREEN_CONSTRAINTS,
  ...SOUND_CONSTRAINTS,
  ...DEVICE_CONSTRAINTS,
  ...TIME_AND_LAYER_CONSTRAINTS,
];

export type ConstraintDefinition = (typeof CONSTRAINT_DEFINITIONS)[number];
export type ConstraintType = ConstraintDefinition['type'];

export const CONSTRAINT_TYPES = CONSTRAINT_DEFINITIONS.map(({ type }) => type);

const definitionsByType = new Map(
  CONSTRAINT_DEFINITIONS.map((definition) => [definition.type, definition]),
);

export function getConstraintDefinition(type: ConstraintType): ConstraintDefinition {
  const definition = definitionsByType.get(type);
  if (!definition) throw new Error(`Unknown constraint type: ${type}`);
  return definition;
}
