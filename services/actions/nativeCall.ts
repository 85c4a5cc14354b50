import type { Condition, RingerMode } from '../constraints/types';
import type { GestureCall } from './nativeGesture';
import type { IntentCall } from './nativeIntent';

export type SwitchMode = 'ON' | 'OFF' | 'TOGGLE';
export type Direction = 'UP' | 'DOWN' | 'LEFT' | 'RIGHT';
type TextUnit = 'CHARACTER' | 'WORD' | 'LINE' | 'PARAGRAPH' | 'PAGE';
export type TextDirection = 'FORWARD' | 'BACKWARD';

export type AudioStream =
  'ACTIVE' | 'MEDIA' | 'RING' | 'NOTIFICATION' | 'ALARM' | 'CALL' | 'SYSTEM' | 'ACCESSIBILITY';

export type MediaCommand =
  'PLAY' | 'PAUSE' | 'TOGGLE' | 'STOP' | 'NEXT' | 'PREVIOUS' | 'FORWARD' | 'REWIND';

export type GlobalActionName =
  | 'BACK'
  | 'HOME'
  | 'RECENTS'
  | 'ALL_APPS'
  | 'NOTIFICATIONS'
  | 'QUICK_SETTINGS'
  | 'DISMISS_SHADE'
  | 'POWER_DIALOG'
  | 'SPLIT_SCREEN'
  | 'MENU'
  | `DPAD_${Direction | 'CENTER'}`
  | 'LOCK_SCREEN'
  | 'SCREENSHOT'
  | 'HEADSET_HOOK'
  | 'ACCESSIBILITY_SHORTCUT'
  | 'ACCESSIBILITY_BUTTON'
  | 'ACCESSIBILITY_CHOOSER';

/** Every present field must match. `index` picks among the matches, from 0. */
export type NodeSelector = {
  text?: string;
  description?: string;
  viewId?: string;
  className?: string;
  packageName?: string;
  index?: number;
};

type MediaSessionCall = { call: 'mediaSession' } & (
  | { operation: 'COMMAND'; packageName: string; command: MediaCommand }
  | { operation: 'SEEK_BY'; packageName?: string; offsetMs: number }
  | { operation: 'SEEK_TO'; packageName?: string; positionMs: number }
  | { operation: 'SEEK_TO_PERCENT'; packageName?: string; percent: number }
  | { operation: 'SET_SPEED'; packageName?: string; speeds: number[] }
  | { operation: 'PAUSE_ALL' | 'OPEN_PLAYER' }
);

type VolumeCall = { call: 'volume'; stream: AudioStream } & (
  | { operation: 'STEP'; steps: number; showUi: boolean }
  | { operation: 'SET'; percents: number[] }
  | { operation: 'MUTE'; mode: SwitchMode }
  | { operation: 'SHOW_SLIDER' }
);

type TorchCall = { call: 'torch'; lens: 'BACK' | 'FRONT' } & (
  | { operation: 'SWITCH'; mode: SwitchMode; untilRelease: boolean }
  | { operation: 'SET_LEVEL' | 'STEP_LEVEL'; percent: number }
);

type SystemSettingCall = { call: 'systemSetting' } & (
  | { operation: 'STEP_BRIGHTNESS'; percent: number }
  | { operation: 'SET_BRIGHTNESS'; percents: number[] }
  | { operation: 'AUTO_BRIGHTNESS' | 'AUTO_ROTATE'; mode: SwitchMode }
  | { operation: 'SET_ROTATION'; angles: number[] }
  | { operation: 'SET_SCREEN_TIMEOUT'; seconds: number[] }
);

type NodeActionCall = { call: 'nodeAction' } & (
  | { operation: 'CLICK'; selector: NodeSelector; isLong: boolean }
  | { operation: 'CLICK_FOCUSED'; isLong: boolean }
  | { operation: 'SCROLL'; direction: Direction; selector?: NodeSelector }
  | { operation: 'OPEN_OVERFLOW_MENU' }
  | { operation: 'CLICK_TILE'; label: string; closeAfter: boolean }
);

type EditTextCall = { call: 'editText' } & (
  | { operation: 'INSERT'; text: string }
  // `pattern` uses the Unicode date symbols, such as "yyyy-MM-dd HH:mm".
  | { operation: 'INSERT_DATE'; pattern: string }
  | {
      operation: 'MOVE_CURSOR';
      unit: TextUnit;
      direction: TextDirection;
      extendsSelection: boolean;
    }
  | { operation: 'MOVE_TO_EDGE'; direction: TextDirection }
  | { operation: 'SELECT_AT_CURSOR'; unit: TextUnit }
  | { operation: 'DELETE'; unit: TextUnit; direction: TextDirection }
  | { operation: 'CHANGE_CASE'; letterCase: 'UPPER' | 'LOWER' | 'TITLE' | 'SENTENCE' }
  | { operation: 'WRAP_SELECTION'; before: string; after: string }
  | {
      operation: 'COMMAND';
      command:
        | 'SELECT_ALL'
        | 'CLEAR'
        | 'CUT'
        | 'COPY'
        | 'PASTE'
        | 'PASTE_PLAIN'
        | 'UNDO'
        | 'REDO'
        | 'EDITOR_ACTION';
    }
);

type SoftKeyboardCall = { call: 'softKeyboard' } & (
  { operation: 'SUPPRESS'; mode: SwitchMode } | { operation: 'SWITCH'; imeIds: string[] }
);

type ClipboardCall = { call: 'clipboard' } & (
  { operation: 'SET'; text: string; isSensitive: boolean } | { operation: 'CLEAR' }
);

type SpeakCall = { call: 'speak' } & (
  | { operation: 'TEXT'; text: string; rate: number; language?: string }
  | {
      operation: 'STATUS';
      subject: 'TIME' | 'DATE' | 'BATTERY' | 'RINGER' | 'VOLUME' | 'CURRENT_APP';
    }
  | { operation: 'STOP' }
);

type SoundCall = { call: 'sound' } &
  // `ringtone` is a content URI, or NOTIFICATION, RINGTONE or ALARM for the phone's default.
  (
    | { operation: 'RINGTONE'; ringtone: string; stream: AudioStream }
    | {
        operation: 'TONE';
        tone: 'BEEP' | 'DOUBLE_BEEP' | 'CONFIRM' | 'ERROR' | 'DIAL' | 'BUSY';
        durationMs: number;
      }
    | { operation: 'STOP' }
  );

type ScreenLayerCall = { call: 'screenLayer'; mode: SwitchMode } & (
  | { operation: 'KEEP_AWAKE'; durationMs?: number }
  | { operation: 'FILTER'; color: string; strengthPercent: number }
);

type MagnifyCall = { call: 'magnify' } & (
  | { operation: 'SWITCH'; mode: SwitchMode; scale: number; isWindow: boolean }
  | { operation: 'ZOOM'; step: number }
);

type PhoneCall = { call: 'call' } & (
  { operation: 'PLACE'; number: string; useSpeaker: boolean } | { operation: 'ANSWER' | 'END' }
);

type KeyMapControlCall = { call: 'keyMapControl' } & (
  | { operation: 'ENABLE'; keyMapId: string; mode: SwitchMode }
  | { operation: 'PAUSE'; mode: SwitchMode; durationMs?: number }
  | { operation: 'LAYER'; layer: string; mode: 'HOLD' | 'TOGGLE' | 'ONCE' }
  | { operation: 'STOP_MACROS' }
);

type FlowCall = { call: 'flow' } & (
  | { operation: 'RUN_KEY_MAP'; keyMapIds: string[] }
  | { operation: 'WAIT'; durationMs: number }
  | { operation: 'STOP_UNLESS'; condition: Condition }
  | { operation: 'NOTHING' }
);

/**
 * A call that the engine hands to the phone's performer.
 *
 * A list of values (`percents`, `modes`, `speeds`) is a cycle: the performer applies the entry
 * after the current value. `steps`, `step`, `offsetMs` and a step's `percent` are signed. With
 * `untilRelease` the engine performs the opposite `mode` when the trigger is released, and it
 * follows a key's DOWN with its UP in the same way.
 */
export type DeviceCall =
  | { call: 'globalAction'; action: GlobalActionName }
  | IntentCall
  // The engine replaces an absent `packageName` with the previous foreground app.
  | { call: 'launchApp'; packageName?: string }
  | { call: 'mediaKey'; command: MediaCommand }
  | MediaSessionCall
  | VolumeCall
  | { call: 'ringer'; modes: RingerMode[] }
  | { call: 'micMute'; mode: SwitchMode; untilRelease: boolean }
  | { call: 'dnd'; mode: SwitchMode; filter: 'PRIORITY' | 'ALARMS' | 'NONE' }
  | TorchCall
  | SystemSettingCall
  | { call: 'deviceControl'; operation: 'WAKE_SCREEN' }
  | { call: 'radio'; radio: 'WIFI' | 'BLUETOOTH'; mode: SwitchMode }
  | NodeActionCall
  | EditTextCall
  // `metaState` holds Android's KeyEvent.META_* bits.
  | {
      call: 'keyEvent';
      keyCode: number;
      metaState: number;
      edge: 'PRESS' | 'DOWN' | 'REPEAT' | 'UP';
    }
  | SoftKeyboardCall
  | ClipboardCall
  | SpeakCall
  | SoundCall
  // `patternMs` alternates vibration and pause, starting with a vibration.
  | { call: 'vibrate'; patternMs: number[]; strengthPercent: number }
  | { call: 'toast'; text: string; isLong: boolean }
  | { call: 'notify'; title: string; text: string; timeoutMs?: number }
  | {
      call: 'notifications';
      operation: 'OPEN_NEWEST' | 'DISMISS_NEWEST' | 'DISMISS_ALL';
      packageName?: string;
    }
  | ScreenLayerCall
  | MagnifyCall
  | PhoneCall;

/** A call that the engine executes itself. An overlay call with no `layoutId` affects all layouts. */
export type EngineCall =
  | GestureCall
  | KeyMapControlCall
  | FlowCall
  | { call: 'overlay'; layoutId?: string; mode: SwitchMode };

/** What an action compiles to. Kotlin decodes it into the sealed type `NativeCall`. */
export type NativeCall = DeviceCall | EngineCall;
