import type { LucideIcon } from 'lucide-react-native';
import Accessibility from 'lucide-react-native/icons/accessibility';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import AppWindow from 'lucide-react-native/icons/app-window';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ban from 'lucide-react-native/icons/ban';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import BellDot from 'lucide-react-native/icons/bell-dot';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BookOpen from 'lucide-react-native/icons/book-open';
import Brackets from 'lucide-react-native/icons/brackets';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Camera from 'lucide-react-native/icons/camera';
import CaseSensitive from 'lucide-react-native/icons/case-sensitive';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import ClipboardType from 'lucide-react-native/icons/clipboard-type';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import Clock from 'lucide-react-native/icons/clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Contrast from 'lucide-react-native/icons/contrast';
import Copy from 'lucide-react-native/icons/copy';
import CornerDownLeft from 'lucide-react-native/icons/corner-down-left';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Delete from 'lucide-react-native/icons/delete';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Eraser from 'lucide-react-native/icons/eraser';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Eye from 'lucide-react-native/icons/eye';
import FastForward from 'lucide-react-native/icons/fast-forward';
import Flashlight from 'lucide-react-native/icons/flashlight';
import GalleryHorizontal from 'lucide-react-native/icons/gallery-horizontal';
import GamepadDirectional from 'lucide-react-native/icons/gamepad-directional';
import Gauge from 'lucide-react-native/icons/gauge';
import GitBranch from 'lucide-react-native/icons/git-branch';
import Hand from 'lucide-react-native/icons/hand';
import Headset from 'lucide-react-native/icons/headset';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Hourglass from 'lucide-react-native/icons/hourglass';
import House from 'lucide-react-native/icons/house';
import Info from 'lucide-react-native/icons/info';
import Keyboard from 'lucide-react-native/icons/keyboard';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Languages from 'lucide-react-native/icons/languages';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Link from 'lucide-react-native/icons/link';
import List from 'lucide-react-native/icons/list';
import ListMusic from 'lucide-react-native/icons/list-music';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import Menu from 'lucide-react-native/icons/menu';
import MessageSquare from 'lucide-react-native/icons/message-square';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import MousePointerClick from 'lucide-react-native/icons/mouse-pointer-click';
import Move from 'lucide-react-native/icons/move';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Music from 'lucide-react-native/icons/music';
import OctagonX from 'lucide-react-native/icons/octagon-x';
import PanelTopClose from 'lucide-react-native/icons/panel-top-close';
import PanelTopOpen from 'lucide-react-native/icons/panel-top-open';
import Pause from 'lucide-react-native/icons/pause';
import Phone from 'lucide-react-native/icons/phone';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import PhoneOutgoing from 'lucide-react-native/icons/phone-outgoing';
import Play from 'lucide-react-native/icons/play';
import Pointer from 'lucide-react-native/icons/pointer';
import Power from 'lucide-react-native/icons/power';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import Rows2 from 'lucide-react-native/icons/rows-2';
import Scan from 'lucide-react-native/icons/scan';
import ScanText from 'lucide-react-native/icons/scan-text';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import Send from 'lucide-react-native/icons/send';
import Settings from 'lucide-react-native/icons/settings';
import Share2 from 'lucide-react-native/icons/share-2';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Speech from 'lucide-react-native/icons/speech';
import Square from 'lucide-react-native/icons/square';
import Sun from 'lucide-react-native/icons/sun';
import SunDim from 'lucide-react-native/icons/sun-dim';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import Timer from 'lucide-react-native/icons/timer';
import ToggleRight from 'lucide-react-native/icons/toggle-right';
import Type from 'lucide-react-native/icons/type';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import Volume1 from 'lucide-react-native/icons/volume-1';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import Wifi from 'lucide-react-native/icons/wifi';
import Workflow from 'lucide-react-native/icons/workflow';
import ZoomIn from 'lucide-react-native/icons/zoom-in';

import type { ActionIconName } from '../../services/actions/registry';

export const ACTION_ICONS: Record<ActionIconName, LucideIcon> = {
  accessibility: Accessibility,
  'alarm-clock': AlarmClock,
  'alarm-clock-off': AlarmClockOff,
  'app-window': AppWindow,
  'arrow-left': ArrowLeft,
  'arrow-left-right': ArrowLeftRight,
  'arrow-right-from-line': ArrowRightFromLine,
  'arrow-right-to-line': ArrowRightToLine,
  'audio-lines': AudioLines,
  ban: Ban,
  'battery-medium': BatteryMedium,
  'bell-dot': BellDot,
  'bell-off': BellOff,
  'bell-plus': BellPlus,
  'bell-ring': BellRing,
  bluetooth: Bluetooth,
  'book-open': BookOpen,
  brackets: Brackets,
  'calendar-clock': CalendarClock,
  'calendar-plus': CalendarPlus,
  camera: Camera,
  'case-sensitive': CaseSensitive,
  'chevron-left': ChevronLeft,
  'chevron-right': ChevronRight,
  'chevrons-up': ChevronsUp,
  'chevrons-up-down': ChevronsUpDown,
  'circle-dot': CircleDot,
  'circle-minus': CircleMinus,
  'circle-pause': CirclePause,
  'clipboard-paste': ClipboardPaste,
  'clipboard-type': ClipboardType,
  'clipboard-x': ClipboardX,
  clock: Clock,
  coffee: Coffee,
  contrast: Contrast,
  copy: Copy,
  'corner-down-left': CornerDownLeft,
  crosshair: Crosshair,
  delete: Delete,
  'ellipsis-vertical': EllipsisVertical,
  eraser: Eraser,
  'external-link': ExternalLink,
  eye: Eye,
  'fast-forward': FastForward,
  flashlight: Flashlight,
  'gallery-horizontal': GalleryHorizontal,
  'gamepad-directional': GamepadDirectional,
  gauge: Gauge,
  'git-branch': GitBranch,
  hand: Hand,
  headset: Headset,
  highlighter: Highlighter,
  hourglass: Hourglass,
  house: House,
  info: Info,
  keyboard: Keyboard,
  'keyboard-off': KeyboardOff,
  languages: Languages,
  layers: Layers,
  'layout-grid': LayoutGrid,
  lightbulb: Lightbulb,
  link: Link,
  list: List,
  'list-music': ListMusic,
  lock: Lock,
  mail: Mail,
  'map-pin': MapPin,
  'megaphone-off': MegaphoneOff,
  menu: Menu,
  'message-square': MessageSquare,
  'message-square-text': MessageSquareText,
  mic: Mic,
  'mic-off': MicOff,
  'minimize-2': Minimize2,
  'mouse-pointer-click': MousePointerClick,
  move: Move,
  'move-up-right': MoveUpRight,
  music: Music,
  'octagon-x': OctagonX,
  'panel-top-close': PanelTopClose,
  'panel-top-open': PanelTopOpen,
  pause: Pause,
  phone: Phone,
  'phone-incoming': PhoneIncoming,
  'phone-off': PhoneOff,
  'phone-outgoing': PhoneOutgoing,
  play: Play,
  pointer: Pointer,
  power: Power,
  'refresh-cw': RefreshCw,
  'rotate-cw': RotateCw,
  'rotate-cw-square': RotateCwSquare,
  'rows-2': Rows2,
  scan: Scan,
  'scan-text': ScanText,
  scissors: Scissors,
  search: Search,
  send: Send,
  settings: Settings,
  'share-2': Share2,
  'skip-back': SkipBack,
  'skip-forward': SkipForward,
  'sliders-horizontal': SlidersHorizontal,
  speech: Speech,
  square: Square,
  sun: Sun,
  'sun-dim': SunDim,
  'sun-moon': SunMoon,
  sunrise: Sunrise,
  'text-cursor': TextCursor,
  timer: Timer,
  'toggle-right': ToggleRight,
  type: Type,
  'undo-2': Undo2,
  vibrate: Vibrate,
  'volume-1': Volume1,
  'volume-2': Volume2,
  'volume-x': VolumeX,
  wifi: Wifi,
  workflow: Workflow,
  'zoom-in': ZoomIn,
};
