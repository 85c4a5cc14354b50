import type { ServiceState } from '../../services/input/serviceState';
import { HeadsetSetup } from './HeadsetSetup';
import { KeyboardSetup } from './KeyboardSetup';
import { MouseSetup } from './MouseSetup';
import { SideKeySetup } from './SideKeySetup';

/** `id` is the value of the route's `topic` query parameter. */
export const SETUP_TOPICS = [
  {
    id: 'side-key',
    icon: 'power',
    title: 'Side key',
    summary: 'Use it in place of the assistant',
    capLabels: ['Side key'],
    headline: 'Knurl as your assistant',
    introduction: 'Android never shows the side key to apps, but holding it can open an assistant.',
    isOn: (state: ServiceState) => state.sideKey === 'SELECTED',
    Content: SideKeySetup,
  },
  {
    id: 'keyboard',
    icon: 'keyboard',
    title: 'Keyboard and D-pad',
    summary: 'Read any D-pad, send any key',
    capLabels: ['←', '→', 'Esc'],
    headline: "Knurl's own keyboard",
    introduction:
      'Most keyboards and gamepads work without it. It is for a D-pad that Record misses, and for sending keys to any app.',
    isOn: (state: ServiceState) => state.keyboard === 'SELECTED',
    Content: KeyboardSetup,
  },
  {
    id: 'headset',
    icon: 'headphones',
    title: 'Headset and screen off',
    summary: 'What works, and when',
    capLabels: ['Play', 'Vol +'],
    headline: 'It depends on your phone',
    introduction:
      'Knurl listens as a media player while a key map needs these buttons. Not every phone passes them on.',
    isOn: undefined,
    Content: HeadsetSetup,
  },
  {
    id: 'mouse',
    icon: 'mouse',
    title: 'Mouse',
    summary: 'Map left, right and middle too',
    capLabels: ['L', 'M', 'R'],
    headline: 'A mouse as a remote',
    introduction: 'Buttons that a mouse sends as keys always work. The others must be captured.',
    isOn: (state: ServiceState) => state.mouseCapture === 'ON',
    Content: MouseSetup,
  },
] as const;
