import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Headphones from 'lucide-react-native/icons/headphones';
import Keyboard from 'lucide-react-native/icons/keyboard';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Music from 'lucide-react-native/icons/music';
import PhoneIcon from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import Plug from 'lucide-react-native/icons/plug';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Speech from 'lucide-react-native/icons/speech';
import Wifi from 'lucide-react-native/icons/wifi';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import { ANDROID_VERSIONS } from '../../../services/common/androidVersions';
import { capitalizeFirstLetter } from '../../../services/common/format';
import { WEEKDAYS, type Weekday } from '../../../services/common/schema';
import { PACKAGES } from '../../../test/stand-in/phone/apps';
import { openApp } from '../../../test/stand-in/phone/calls/launchApp';
import { isLandscape } from '../../../test/stand-in/phone/selectors';
import { phone, useWholePhoneState } from '../standIn';
import { useWallTime } from '../useWallTime';
import { Card } from './Card';
import { ChipSwitch, Segments, Select } from './Controls';
import styles from './Controls.module.css';

const APP_OPTIONS: [string, string][] = [
  [PACKAGES.knurl, 'Knurl'],
  [PACKAGES.home, 'Home'],
  [PACKAGES.music, 'Music'],
  [PACKAGES.reader, 'Reader'],
  [PACKAGES.notes, 'Notes'],
  [PACKAGES.game, 'Star Miner'],
];

const BOOLEAN_FACTS = [
  ['isScreenOn', 'Screen on', Smartphone],
  ['isLocked', 'Locked', LockKeyhole],
  ['isCharging', 'Charging', Plug],
  ['isBatterySaverOn', 'Battery saver', BatteryPlus],
  ['isWifiOn', 'Wi-Fi', Wifi],
  ['isFlashlightOn', 'Torch', Flashlight],
  ['isRinging', 'Ringing', PhoneIncoming],
  ['isInCall', 'In a call', PhoneIcon],
  ['hasHeadphones', 'Headphones', Headphones],
  ['isDndOn', 'Do Not Disturb', CircleMinus],
  ['isKeyboardShowing', 'Keyboard showing', Keyboard],
  ['isScreenReaderOn', 'Screen reader', Speech],
] as const;

const RINGER_OPTIONS = [
  ['NORMAL', 'Ring'],
  ['VIBRATE', 'Vibrate'],
  ['SILENT', 'Silent'],
] as const;

const VERSION_OPTIONS = [...ANDROID_VERSIONS].map(
  ([apiLevel, version]) => [apiLevel, `Android ${version}`] as const,
);
const WEEKDAY_OPTIONS = WEEKDAYS.map(
  (weekday) => [weekday, capitalizeFirstLetter(weekday.toLowerCase())] as const,
);

function ClockFields() {
  const time = useWallTime('HH:mm');
  const currentWeekday = useWallTime('EEE').toUpperCase() as Weekday;
  return (
    <>
      <Select
        label="Weekday"
        options={WEEKDAY_OPTIONS}
        value={currentWeekday}
        onChange={(weekday) => phone.setLocalTime({ weekday })}
      />
      <input
        type="time"
        aria-label="Time of day"
        className={styles.field}
        value={time}
        onChange={(event) => phone.setLocalTime({ time: event.target.value })}
      />
    </>
  );
}

export function PhoneStateCard() {
  const state = useWholePhoneState();
  return (
    <Card title="Phone state">
      <Segments
        label="Foreground app"
        options={APP_OPTIONS}
        value={state.foregroundApp}
        onChange={(packageName) =>
          phone.runOperation((context) => openApp(context.state, packageName))
        }
      />
      <div className={styles.chips}>
        <ChipSwitch
          label="Media playing"
          icon={Music}
          isOn={state.playingApp !== undefined}
          onChange={(isOn) => phone.setState({ playingApp: isOn ? PACKAGES.music : undefined })}
        />
        <ChipSwitch
          label="Landscape"
          icon={RectangleHorizontal}
          isOn={isLandscape(state)}
          onChange={(isOn) => phone.setState({ rotationDegrees: isOn ? 90 : 0 })}
        />
        {BOOLEAN_FACTS.map(([field, label, icon]) => (
          <ChipSwitch
            key={field}
            label={label}
            icon={icon}
            isOn={state[field]}
            onChange={(isOn) => phone.setState({ [field]: isOn })}
          />
        ))}
        {state.magnificationScale > 1 && (
          <ChipSwitch
            label="Magnifier"
            icon={ZoomIn}
            isOn
            onChange={() => phone.setState({ magnificationScale: 1 })}
          />
        )}
      </div>
      <div className={styles.chips}>
        <Select
          label="Android version"
          options={VERSION_OPTIONS}
          value={state.apiLevel}
          onChange={(apiLevel) => phone.setState({ apiLevel })}
        />
        <Select
          label="Ringer mode"
          options={RINGER_OPTIONS}
          value={state.ringerMode}
          onChange={(ringerMode) => phone.setState({ ringerMode })}
        />
        <ClockFields />
      </div>
    </Card>
  );
}
