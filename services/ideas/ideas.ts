import type { ActionParams } from '../actions/fieldTypes';
import type { ScreenSize } from '../common/screen';
import type { ConstraintRule } from '../constraints/schema';
import { KEY_CODES } from '../keys/keyCodes';
import type { Action } from '../model/action';
import type { Loop } from '../model/keyMap';
import type { ClickType } from '../model/trigger';

type ActionTemplate = { type: Action['type']; params?: ActionParams; delayAfterMs?: number };

export type KeyMapTemplate = {
  name: string;
  keyCode: number;
  clickType: ClickType;
  getActions(screen: ScreenSize): ActionTemplate[];
  /** A rule may omit a required field, which the editor then asks for. */
  constraints?: ConstraintRule[];
  loop?: Loop;
};

export type IdeaId = 'flashlight' | 'next-track' | 'turn-pages' | 'tap-loop' | 'music-layer';

type Idea = KeyMapTemplate & {
  id: IdeaId;
  description: string;
  /** Key maps that are saved with this one, on the layer that it turns on. */
  layerTemplates?: KeyMapTemplate[];
};

function createTapTemplate({ width, height }: ScreenSize, xFraction: number): ActionTemplate {
  const point = { x: Math.round(width * xFraction), y: Math.round(height / 2) };
  return { type: 'TAP', params: { ...point, screen: { width, height } }, delayAfterMs: 300 };
}

export const IDEAS: readonly Idea[] = [
  {
    id: 'flashlight',
    name: 'Flashlight',
    description: 'Hold volume down',
    keyCode: KEY_CODES.VOLUME_DOWN,
    clickType: 'LONG',
    getActions: () => [{ type: 'FLASHLIGHT' }],
  },
  {
    id: 'next-track',
    name: 'Next track',
    description: 'Hold volume up while music plays',
    keyCode: KEY_CODES.VOLUME_UP,
    clickType: 'LONG',
    getActions: () => [{ type: 'MEDIA_NEXT' }],
    constraints: [{ type: 'MEDIA_PLAYING' }],
  },
  {
    id: 'turn-pages',
    name: 'Turn pages',
    description: 'Volume down in your reading app',
    keyCode: KEY_CODES.VOLUME_DOWN,
    clickType: 'SHORT',
    getActions: () => [{ type: 'SCROLL_LIST' }],
    constraints: [{ type: 'APP_FOREGROUND' }],
  },
  {
    id: 'tap-loop',
    name: 'Tap loop',
    description: 'Two taps, over and over, while you hold volume up',
    keyCode: KEY_CODES.VOLUME_UP,
    clickType: 'LONG',
    getActions: (screen) => [createTapTemplate(screen, 1 / 3), createTapTemplate(screen, 2 / 3)],
    loop: { stopOnRelease: true },
  },
  {
    id: 'music-layer',
    name: 'Music layer',
    description: 'Hold volume up, then up skips and down pauses. Makes 3 key maps',
    keyCode: KEY_CODES.VOLUME_UP,
    clickType: 'LONG',
    getActions: () => [{ type: 'LAYER', params: { layer: 'Music', mode: 'ONCE' } }],
    layerTemplates: [
      {
        name: 'Skip track',
        keyCode: KEY_CODES.VOLUME_UP,
        clickType: 'SHORT',
        getActions: () => [{ type: 'MEDIA_NEXT' }],
      },
      {
        name: 'Play or pause',
        keyCode: KEY_CODES.VOLUME_DOWN,
        clickType: 'SHORT',
        getActions: () => [{ type: 'MEDIA_PLAY_PAUSE' }],
      },
    ],
  },
];
