import type { ScreenSize } from '../common/screen';
import { createKeyMapFromIdea } from '../ideas/createFromIdea';
import type { AppData } from '../model/appData';
import { createKeyMap, createTriggerKey, getNextUid, NEW_RECORD_ID } from '../model/factories';
import type { KeyMap } from '../model/keyMap';

/** `idea` and `button` fill in a new key map from an idea or with a floating button. */
export type DraftRequest = { id: string; idea?: string; button?: string };

/** Returns `undefined` if `request.id` is neither a stored key map's id nor "new". */
export function openDraft(
  { id, idea, button }: DraftRequest,
  { keyMaps, settings }: AppData,
  screen: ScreenSize,
): KeyMap | undefined {
  if (id !== NEW_RECORD_ID) return keyMaps.find((keyMap) => keyMap.id === id);

  const uid = getNextUid(keyMaps);
  const draft = createKeyMapFromIdea(idea, uid, settings, screen) ?? createKeyMap(uid, settings);
  if (!button) return draft;
  const keys = [createTriggerKey({ source: 'FLOATING_BUTTON', floatingButtonId: button })];
  return { ...draft, trigger: { ...draft.trigger, keys } };
}
