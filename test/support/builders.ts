import { getKeyCodeByName } from '../../services/keys/catalogue';
import { actionSchema, type Action } from '../../services/model/action';
import type { AppData } from '../../services/model/appData';
import { createAction, createKeyMap, createTriggerKey } from '../../services/model/factories';
import type { KeyMap } from '../../services/model/keyMap';
import type { FloatingButton, FloatingLayout } from '../../services/model/layout';
import { DEFAULT_SETTINGS } from '../../services/model/settings';
import type { Trigger, TriggerKey } from '../../services/model/trigger';

const TIMESTAMP = '2027-01-04T09:00:00.000Z';

export const TEST_CONTEXT = { apiLevel: 36, screen: { width: 1080, height: 2400 } };

function parseKeyIdentity(name: string) {
  const [prefix, value] = name.split(':');
  if (prefix === 'button') return { source: 'FLOATING_BUTTON', floatingButtonId: value };
  if (prefix === 'swipe') return { source: 'FINGERPRINT', fingerprintGesture: value };
  if (prefix === 'scan') return { source: 'KEY', keyCode: 0, scanCode: Number(value) };
  const keyCode = getKeyCodeByName(name);
  if (keyCode === undefined) throw new Error(`Unknown key name: ${name}`);
  return { source: 'KEY', keyCode };
}

/** `name` is an Android key name such as VOLUME_DOWN, or button:ID, swipe:UP or scan:250. */
export function buildKey(name: string, overrides: Partial<TriggerKey> = {}): TriggerKey {
  return { ...createTriggerKey(parseKeyIdentity(name)), ...overrides };
}

/** Fills in the default of every param that `params` omits. */
export function buildAction(type, params = {}, overrides: Partial<Action> = {}): Action {
  return actionSchema.parse({ ...createAction(type, params, DEFAULT_SETTINGS), ...overrides });
}

type KeyMapOptions = Partial<Omit<KeyMap, 'trigger' | 'constraints'>> & {
  keys?: (string | TriggerKey)[];
  trigger?: Partial<Trigger>;
  constraints?: Partial<KeyMap['constraints'][number]>[];
};

/** Builds a valid key map. By default a short press of Volume down toggles the flashlight. */
export function buildKeyMap(options: KeyMapOptions = {}): KeyMap {
  const { keys = ['VOLUME_DOWN'], trigger, constraints = [], ...overrides } = options;
  const draft = createKeyMap(0, DEFAULT_SETTINGS);
  return {
    ...draft,
    trigger: {
      ...draft.trigger,
      keys: keys.map((key) => (typeof key === 'string' ? buildKey(key) : key)),
      mode: keys.length > 1 ? 'SEQUENCE' : 'UNDEFINED',
      ...trigger,
    },
    actions: [buildAction('FLASHLIGHT')],
    constraints: constraints.map((rule, index) => ({ id: `constraint-${index}`, ...rule })),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildButton(id: string, overrides: Partial<FloatingButton> = {}): FloatingButton {
  return {
    id,
    layoutId: 'layout',
    label: 'Play',
    xPct: 0.8,
    yPct: 0.5,
    sizeDp: 56,
    opacity: 0.85,
    color: '#B93D0B',
    shape: 'CIRCLE',
    ...overrides,
  };
}

export function buildLayout(
  id: string,
  buttons: FloatingButton[],
  name = 'Reading',
): FloatingLayout {
  return {
    id,
    name,
    buttons: buttons.map((button) => ({ ...button, layoutId: id })),
    createdAt: TIMESTAMP,
  };
}

/** Builds the data of a user who has finished onboarding, numbering the key maps in order. */
export function buildAppData(keyMaps: KeyMap[] = [], layouts: FloatingLayout[] = []): AppData {
  return {
    keyMaps: keyMaps.map((keyMap, uid) => ({ ...keyMap, uid })),
    layouts,
    settings: { ...DEFAULT_SETTINGS, onboardingDone: true },
  };
}
