import type { LucideIcon } from 'lucide-react-native';
import AppWindow from 'lucide-react-native/icons/app-window';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryPlus from 'lucide-react-native/icons/battery-plus';
import Bell from 'lucide-react-native/icons/bell';
import Clock from 'lucide-react-native/icons/clock';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Headphones from 'lucide-react-native/icons/headphones';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Layers from 'lucide-react-native/icons/layers';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wifi from 'lucide-react-native/icons/wifi';

import type { Fact } from '../../services/constraints/types';

export const CONSTRAINT_ICONS: Record<Fact, LucideIcon> = {
  FOREGROUND_APP: AppWindow,
  MEDIA_PLAYING: Music,
  SCREEN_ON: Smartphone,
  LOCKED: Lock,
  ORIENTATION: RotateCw,
  CHARGING: BatteryCharging,
  LAYER_ACTIVE: Layers,
  KEYBOARD_SHOWING: Keyboard,
  IN_CALL: Phone,
  PHONE_RINGING: PhoneIncoming,
  HEADPHONES_CONNECTED: Headphones,
  DEVICE_CONNECTED: Gamepad2,
  FLASHLIGHT_ON: Flashlight,
  RINGER_MODE: Bell,
  DND_ON: Moon,
  BATTERY_SAVER_ON: BatteryPlus,
  WIFI_ON: Wifi,
  TIME_IN_RANGE: Clock,
};
