import { ACCESS_LABELS, type Access } from '../common/access';
import type { ServiceState } from '../input/serviceState';
import type { ButtonIndex } from '../model/missingButtons';

export type EditorTab = 'trigger' | 'actions' | 'constraints';
export type InputSetupTopic = 'side-key' | 'keyboard' | 'headset' | 'mouse';

/** Where the user can resolve a problem. */
export type ProblemFix =
  | { type: 'EDIT'; tab: EditorTab }
  | { type: 'GRANT_ACCESS'; access: Access }
  | { type: 'SET_UP_INPUT'; topic: InputSetupTopic };

/** A reason why a key map, or a part of it, can't work on this phone now. */
export type Problem = {
  kind:
    | 'MISSING_BUTTON'
    | 'TRIGGER_DEFECT'
    | 'MISSING_ACCESS'
    | 'APP_NOT_INSTALLED'
    | 'DEVICE_NOT_CONNECTED'
    | 'UNSUPPORTED'
    | 'INVALID_PARAMS'
    | 'NEEDS_HOLD'
    | 'CONTRADICTION'
    | 'DANGLING_REFERENCE'
    | 'INPUT_NOT_SET_UP';
  /** A few words, for a badge. */
  label: string;
  /** A sentence that names the cause. */
  message: string;
  fix: ProblemFix;
};

export function selectPhoneFacts(state: ServiceState) {
  return {
    apiLevel: state.apiLevel,
    screen: state.screen,
    grantedAccesses: state.grantedAccesses,
    inputDevices: state.inputDevices,
    keyImitation: state.keyImitation,
    sideKey: state.sideKey,
    mouseCapture: state.mouseCapture,
    supportsFingerprintGestures: state.supportsFingerprintGestures,
  };
}

export type ProblemContext = {
  phone: ReturnType<typeof selectPhoneFacts>;
  /** Undefined until the list has loaded. No app counts as missing meanwhile. */
  installedPackages: ReadonlySet<string> | undefined;
  buttons: ButtonIndex;
  keyMapIds: ReadonlySet<string>;
  layoutIds: ReadonlySet<string>;
  /** The layers that a stored action turns on. */
  switchableLayers: ReadonlySet<string>;
};

/** `subject` starts the message, as in "A floating button". */
export function findAccessProblems(
  accesses: readonly Access[],
  subject: string,
  { phone }: ProblemContext,
): Problem[] {
  return accesses
    .filter((access) => !phone.grantedAccesses.includes(access))
    .map((access) => ({
      kind: 'MISSING_ACCESS',
      label: 'Needs access',
      message: `${subject} needs “${ACCESS_LABELS[access]}”.`,
      fix: { type: 'GRANT_ACCESS', access },
    }));
}

export function findAppProblems(
  packageNames: readonly string[],
  tab: EditorTab,
  { installedPackages }: ProblemContext,
): Problem[] {
  return packageNames
    .filter((packageName) => installedPackages && !installedPackages.has(packageName))
    .map((packageName) => ({
      kind: 'APP_NOT_INSTALLED',
      label: 'App not installed',
      // An app that is not installed has no name besides its package name.
      message: `The app ${packageName} isn't on this phone.`,
      fix: { type: 'EDIT', tab },
    }));
}
