import { abbreviateText } from '../../actions/params/textParams';
import { createId } from '../../common/createId';
import { getKeyMapTitle, type KeyMap } from '../../model/keyMap';
import { getKeyMapsSizeBytes } from '../../model/keyMapJson';
import { LIMITS } from '../../model/limits';
import { createTimestamp } from '../../model/timestamp';
import { findUnusableReason } from '../../model/unusableKeyMaps';
import { describeTrigger } from '../../triggers/describeTrigger';
import type { ImportNote } from '../importNote';
import { convertActions } from './actions/convertActions';
import type { FileScope, KeyMapScope } from './conversion';
import { convertConstraints } from './convertConstraints';
import { convertTrigger, TRIGGER_FLAGS } from './convertTrigger';
import { Findings } from './Findings';
import { parseRecords } from './parseRecords';
import {
  sourceFingerprintMapSchema,
  sourceKeyMapSchema,
  type SourceBackup,
  type SourceFingerprintMap,
  type SourceKeyMap,
} from './sourceFormat';
import { hasFlag } from './sourceValues';

const FINGERPRINT_MAP_FLAGS = { vibrate: 1, toast: 2, alreadyConverted: 4 };

/** Database version 13 stores fingerprint swipes apart from key maps. */
function upgradeFingerprintMap(source: SourceFingerprintMap): SourceKeyMap {
  const vibrateFlag = hasFlag(source, FINGERPRINT_MAP_FLAGS.vibrate) ? TRIGGER_FLAGS.vibrate : 0;
  const toastFlag = hasFlag(source, FINGERPRINT_MAP_FLAGS.toast) ? TRIGGER_FLAGS.toast : 0;
  return {
    uid: createId(),
    isEnabled: source.enabled,
    trigger: {
      keys: [{ uid: createId(), clickType: 'SHORT', fingerprintGestureType: source.id, flags: 0 }],
      mode: 2,
      flags: vibrateFlag | toastFlag,
      extras: source.extras,
    },
    actionList: source.action_list,
    constraintList: source.constraints,
    constraintMode: source.constraint_mode,
  };
}

function readFingerprintMaps(backup: SourceBackup, notes: ImportNote[]): SourceKeyMap[] {
  return parseRecords(
    backup.fingerprint_map_list,
    sourceFingerprintMapSchema,
    'Fingerprint gesture',
    notes,
  )
    .map(({ record }) => record)
    .filter(
      (source) =>
        source.action_list.length > 0 && !hasFlag(source, FINGERPRINT_MAP_FLAGS.alreadyConverted),
    )
    .map(upgradeFingerprintMap);
}

function readCompleteKeyMaps(backup: SourceBackup, notes: ImportNote[]): SourceKeyMap[] {
  const keyMaps: SourceKeyMap[] = [];
  for (const { record, subject } of parseRecords(
    backup.keymap_list,
    sourceKeyMapSchema,
    'Key map',
    notes,
  )) {
    if (record.trigger.keys.length === 0) {
      notes.push({ kind: 'LEFT_OUT', subject, message: 'It has no key.' });
    } else if (record.actionList.length === 0) {
      notes.push({ kind: 'LEFT_OUT', subject, message: 'It has no action.' });
    } else {
      keyMaps.push(record);
    }
  }
  return keyMaps;
}

function convertKeyMap(source: SourceKeyMap, uid: number, scope: KeyMapScope): KeyMap {
  const trigger = convertTrigger(source.trigger, scope);
  const actions = convertActions(source.actionList, scope);
  const groupName = abbreviateText(scope.groups.get(source.group_uid ?? '')?.name ?? '');
  const timestamp = createTimestamp();
  const keyMap: KeyMap = {
    id: source.uid,
    uid,
    // Knurl has no groups. The name keeps a group's key maps findable by search.
    name: groupName ? `${groupName}: ${getKeyMapTitle({ actions })}` : undefined,
    enabled: source.isEnabled,
    trigger,
    actions,
    ...convertConstraints(source, scope),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  const unusableReason = findUnusableReason(keyMap, scope.buttons);
  if (unusableReason) scope.findings.addDifference(unusableReason);
  return scope.findings.hasDifferences ? { ...keyMap, enabled: false } : keyMap;
}

/**
 * Converts the file's key maps, and appends what changed or was left out to `notes`. Returns
 * `undefined` as soon as they exceed the storage limit, since groups and multipliers can make them
 * far larger than the file.
 */
export function convertKeyMaps(fileScope: FileScope, notes: ImportNote[]): KeyMap[] | undefined {
  const { backup, buttons } = fileScope;
  const sources = [...readCompleteKeyMaps(backup, notes), ...readFingerprintMaps(backup, notes)];
  const keyMaps: KeyMap[] = [];
  let sizeBytes = 0;
  for (const source of sources) {
    const findings = new Findings();
    const keyMap = convertKeyMap(source, keyMaps.length, { ...fileScope, findings });
    sizeBytes += getKeyMapsSizeBytes([keyMap]);
    if (sizeBytes > LIMITS.storedKeyMapsBytes) return undefined;
    const subject = `${getKeyMapTitle(keyMap)} (${describeTrigger(keyMap.trigger, buttons)})`;
    notes.push(...findings.createNotes({ subject, keyMapId: keyMap.id }));
    keyMaps.push(keyMap);
  }
  return keyMaps;
}
