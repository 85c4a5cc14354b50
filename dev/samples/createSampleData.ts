import type { ActionParams } from '../../services/actions/fieldTypes';
import { createId } from '../../services/common/createId';
import type { ConstraintRule } from '../../services/constraints/schema';
import { type Action, actionSchema } from '../../services/model/action';
import type { AppData } from '../../services/model/appData';
import { createAction, createKeyMap, createTriggerKey } from '../../services/model/factories';
import type { KeyMap, Loop } from '../../services/model/keyMap';
import type { FloatingButton } from '../../services/model/layout';
import { DEFAULT_SETTINGS } from '../../services/model/settings';
import { createTimestamp } from '../../services/model/timestamp';
import type { ClickType, TriggerKey } from '../../services/model/trigger';
import { PACKAGES } from '../../test/stand-in/phone/apps';
import { createKey } from '../../test/stand-in/phone/keys';

type Sample = {
  name: string;
  keys: TriggerKey[];
  actions: Action[];
  constraint?: ConstraintRule;
  loop?: Loop;
};

const LAYOUT_ID = 'sample-layout';
const BUTTON_STYLE = { layoutId: LAYOUT_ID, xPct: 0.87, sizeDp: 56, opacity: 0.9 };
const PLAY_BUTTON: FloatingButton = {
  ...BUTTON_STYLE,
  id: 'sample-play-button',
  label: 'Play',
  yPct: 0.89,
  color: '#B93D0B',
  shape: 'CIRCLE',
};
const PAGE_BUTTON: FloatingButton = {
  ...BUTTON_STYLE,
  id: 'sample-page-button',
  label: 'Next',
  yPct: 0.79,
  color: '#1B6B45',
  shape: 'SQUARE',
};

function createSampleKey(androidName: string, clickType: ClickType = 'SHORT'): TriggerKey {
  return {
    ...createTriggerKey({ source: 'KEY', keyCode: createKey(androidName).keyCode }),
    clickType,
  };
}

function createButtonKey({ id }: FloatingButton): TriggerKey {
  return createTriggerKey({ source: 'FLOATING_BUTTON', floatingButtonId: id });
}

function createSampleAction(type: Action['type'], params: ActionParams = {}): Action {
  return actionSchema.parse(createAction(type, params, DEFAULT_SETTINGS));
}

function createTap(x: number, y: number): Action {
  const screen = { width: 1080, height: 2400 };
  return { ...createSampleAction('TAP', { x, y, screen }), delayAfterMs: 150 };
}

function createAppRule(packageName: string): ConstraintRule {
  return { type: 'APP_FOREGROUND', packageName };
}

function listSamples(): Sample[] {
  return [
    {
      name: 'Flashlight',
      keys: [createSampleKey('VOLUME_DOWN', 'LONG')],
      actions: [createSampleAction('FLASHLIGHT')],
    },
    {
      name: 'Start the music',
      keys: [createSampleKey('VOLUME_UP', 'DOUBLE')],
      actions: [
        createSampleAction('OPEN_APP', { packageName: PACKAGES.music }),
        createSampleAction('MEDIA_PLAY'),
      ],
    },
    {
      name: 'Skip this song',
      keys: [createSampleKey('HEADSETHOOK', 'DOUBLE')],
      actions: [createSampleAction('MEDIA_NEXT')],
      constraint: { type: 'MEDIA_PLAYING' },
    },
    {
      name: 'Mine while held',
      keys: [createSampleKey('BUTTON_A')],
      actions: [createTap(420, 1250), createTap(660, 1400)],
      loop: { stopOnRelease: true },
      constraint: createAppRule(PACKAGES.game),
    },
    {
      name: 'Apps layer',
      keys: [createSampleKey('BUTTON_L1')],
      actions: [createSampleAction('LAYER', { layer: 'Apps', mode: 'ONCE' })],
    },
    {
      name: 'Open Star Miner',
      keys: [createSampleKey('BUTTON_X')],
      actions: [createSampleAction('OPEN_APP', { packageName: PACKAGES.game })],
      constraint: { type: 'LAYER_ACTIVE', layer: 'Apps' },
    },
    {
      name: 'Sign off',
      keys: [createSampleKey('CTRL_LEFT'), createSampleKey('S')],
      actions: [createSampleAction('TYPE_TEXT', { text: 'Best wishes, Alex' })],
      constraint: createAppRule(PACKAGES.notes),
    },
    {
      name: 'Pull down notifications',
      keys: [createTriggerKey({ source: 'FINGERPRINT', fingerprintGesture: 'DOWN' })],
      actions: [createSampleAction('NOTIFICATION_SHADE')],
    },
    {
      name: 'Play or pause',
      keys: [createButtonKey(PLAY_BUTTON)],
      actions: [createSampleAction('MEDIA_PLAY_PAUSE')],
      constraint: createAppRule(PACKAGES.music),
    },
    {
      name: 'Turn the page',
      keys: [createButtonKey(PAGE_BUTTON)],
      actions: [createSampleAction('FLICK', { direction: 'LEFT' })],
      constraint: createAppRule(PACKAGES.reader),
    },
  ];
}

function convertToKeyMap({ name, keys, actions, constraint, loop }: Sample, index: number): KeyMap {
  const draft = createKeyMap(index, DEFAULT_SETTINGS);
  return {
    ...draft,
    id: `sample-${index + 1}`,
    name,
    trigger: { ...draft.trigger, keys, mode: keys.length > 1 ? 'PARALLEL' : 'UNDEFINED' },
    actions,
    loop,
    constraints: constraint ? [{ id: createId(), ...constraint }] : [],
  };
}

/** Key maps and layouts have fixed ids, so that loading them twice adds nothing. */
export function createSampleData(): Pick<AppData, 'keyMaps' | 'layouts'> {
  const buttons = [PLAY_BUTTON, PAGE_BUTTON];
  return {
    keyMaps: listSamples().map(convertToKeyMap),
    layouts: [{ id: LAYOUT_ID, name: 'One thumb', buttons, createdAt: createTimestamp() }],
  };
}
