import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Circle from 'lucide-react-native/icons/circle';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import Music from 'lucide-react-native/icons/music';
import Square from 'lucide-react-native/icons/square';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Wifi from 'lucide-react-native/icons/wifi';

import type { PhoneState } from '../../../test/stand-in/phone/phoneState';
import { phone, useWholePhoneState } from '../standIn';
import { useWallTime } from '../useWallTime';
import styles from './SystemBars.module.css';

export const SYSTEM_BAR_HEIGHT = 32;

function listStatusIcons(state: PhoneState) {
  const batteryIcon = state.isBatterySaverOn ? BatteryPlus : BatteryFull;
  return [
    state.playingApp !== undefined && Music,
    state.isMicrophoneMuted && MicOff,
    state.hasHeadphones && Headphones,
    state.isDndOn && CircleMinus,
    state.ringerMode === 'VIBRATE' && Vibrate,
    state.ringerMode === 'SILENT' && BellOff,
    state.isWifiOn && Wifi,
    state.isCharging ? BatteryCharging : batteryIcon,
  ];
}

export function StatusBar() {
  const state = useWholePhoneState();
  const time = useWallTime('H:mm');
  const toggleShade = () =>
    phone.setState({ systemPanel: state.systemPanel ? undefined : 'NOTIFICATIONS' });
  return (
    <button
      aria-label="Notification shade"
      className={styles.statusBar}
      style={{ height: SYSTEM_BAR_HEIGHT }}
      onClick={toggleShade}
    >
      {time}
      {state.isFlashlightOn && (
        <span data-testid="torch" className={styles.torch}>
          <Flashlight size={12} /> On
        </span>
      )}
      <span className={styles.icons}>
        {listStatusIcons(state).map((Icon, index) => Icon && <Icon key={index} size={15} />)}
      </span>
    </button>
  );
}

const NAVIGATION_BUTTONS = [
  { action: 'BACK', label: 'System back', Icon: ChevronLeft, size: 20 },
  { action: 'HOME', label: 'Home screen', Icon: Circle, size: 15 },
  { action: 'RECENTS', label: 'Recent apps', Icon: Square, size: 14 },
] as const;

export function NavigationBar() {
  return (
    <div
      role="group"
      aria-label="Navigation bar"
      className={styles.navigationBar}
      style={{ height: SYSTEM_BAR_HEIGHT }}
    >
      {NAVIGATION_BUTTONS.map(({ action, label, Icon, size }) => (
        <button
          key={action}
          aria-label={label}
          title={label}
          onClick={() => phone.pressNavigationButton(action)}
        >
          <Icon size={size} />
        </button>
      ))}
    </div>
  );
}
