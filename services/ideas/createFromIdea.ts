import { getDefaultParams } from '../actions/registry';
import { createId } from '../common/createId';
import type { ScreenSize } from '../common/screen';
import { createAction, createKeyMap, createTriggerKey } from '../model/factories';
import type { KeyMap } from '../model/keyMap';
import { getSwitchedLayers } from '../model/references';
import type { Settings } from '../model/settings';
import { IDEAS, type KeyMapTemplate } from './ideas';

function createFromTemplate(
  template: KeyMapTemplate,
  uid: number,
  settings: Settings,
  screen: ScreenSize,
): KeyMap {
  const { name, keyCode, clickType, constraints = [], loop } = template;
  const draft = createKeyMap(uid, settings);
  const key = { ...createTriggerKey({ source: 'KEY', keyCode }), clickType };
  const actions = template.getActions(screen).map(({ type, params, ...options }) => ({
    ...createAction(type, { ...getDefaultParams(type), ...params }, settings),
    ...options,
  }));
  return {
    ...draft,
    name,
    trigger: { ...draft.trigger, keys: [key] },
    actions,
    loop,
    constraints: constraints.map((rule) => ({ id: createId(), ...rule })),
  };
}

/** Returns `undefined` for an unknown `ideaId`. */
export function createKeyMapFromIdea(
  ideaId: string | undefined,
  uid: number,
  settings: Settings,
  screen: ScreenSize,
): KeyMap | undefined {
  const idea = IDEAS.find(({ id }) => id === ideaId);
  return idea && createFromTemplate(idea, uid, settings, screen);
}

/**
 * Returns the key maps to append after `draft`, the edited idea, when it is first saved. They follow
 * a renamed layer, and there are none if `draft` no longer turns a layer on.
 */
export function createIdeaCompanions(
  ideaId: string | undefined,
  draft: KeyMap,
  settings: Settings,
  screen: ScreenSize,
): KeyMap[] {
  const templates = IDEAS.find(({ id }) => id === ideaId)?.layerTemplates ?? [];
  const [layer] = getSwitchedLayers(draft);
  if (layer === undefined) return [];
  return templates.map((template, index) =>
    createFromTemplate(
      { ...template, constraints: [{ type: 'LAYER_ACTIVE', layer }] },
      draft.uid + 1 + index,
      settings,
      screen,
    ),
  );
}
