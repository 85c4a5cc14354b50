import { createFailure } from '../../engine/phoneLogic';
import { turnReaderPage } from '../appKeys';
import { PACKAGES } from '../apps';
import { QUICK_SETTINGS_TILES } from '../quickSettings';
import { getAppLabel, isAppInteractive } from '../selectors';
import {
  type CallOf,
  describeSwitch,
  failUnless,
  formatConstant,
  type PhoneContext,
} from './context';
import { performLaunchApp } from './launchApp';
import { performMediaCommand } from './media';

type ScreenItem = { label: string; click(): string };

/** The items that the simulated apps expose to an accessibility service. */
function listScreenItems(context: PhoneContext): ScreenItem[] {
  const { state } = context;
  switch (state.foregroundApp) {
    case PACKAGES.home:
      return state.installedApps.map(({ label, packageName }) => ({
        label,
        click: () => performLaunchApp(context, packageName),
      }));
    case PACKAGES.music:
      return [
        { label: 'Previous track', click: () => performMediaCommand(context, 'PREVIOUS') },
        {
          label: state.playingApp ? 'Pause' : 'Play',
          click: () => performMediaCommand(context, 'TOGGLE'),
        },
        { label: 'Next track', click: () => performMediaCommand(context, 'NEXT') },
      ];
    case PACKAGES.reader:
      return [
        { label: 'Previous page', click: () => turnReaderPage(state, -1) },
        { label: 'Next page', click: () => turnReaderPage(state, 1) },
      ];
    default:
      return [];
  }
}

function findByLabel<Item extends { label: string }>(
  items: readonly Item[],
  query = '',
  index = 0,
): Item {
  const matches = items.filter(({ label }) => label.toLowerCase().includes(query.toLowerCase()));
  const item = matches[index];
  if (!query || !item) throw createFailure('ITEM_NOT_FOUND');
  return item;
}

export function performNodeAction(context: PhoneContext, call: CallOf<'nodeAction'>): string {
  const { state } = context;
  if (call.operation === 'CLICK_TILE') {
    const { label, field } = findByLabel(QUICK_SETTINGS_TILES, call.label);
    state[field] = !state[field];
    state.systemPanel = call.closeAfter ? undefined : 'QUICK_SETTINGS';
    return describeSwitch(label, state[field]);
  }

  // A game draws on a canvas, which exposes no nodes.
  if (!isAppInteractive(state) || state.foregroundApp === PACKAGES.game) {
    throw createFailure('ITEM_NOT_FOUND');
  }
  const appLabel = getAppLabel(state, state.foregroundApp);
  switch (call.operation) {
    case 'CLICK': {
      const { text, description, index } = call.selector;
      return findByLabel(listScreenItems(context), text ?? description, index).click();
    }
    case 'CLICK_FOCUSED':
      failUnless(state.isScreenReaderOn, "No item has the screen reader's focus.");
      return `Pressed the focused item in ${appLabel}`;
    case 'SCROLL':
      if (state.foregroundApp === PACKAGES.reader) {
        return turnReaderPage(state, ['DOWN', 'RIGHT'].includes(call.direction) ? 1 : -1);
      }
      return `Scrolled ${appLabel} ${formatConstant(call.direction)}`;
    case 'OPEN_OVERFLOW_MENU':
      return `Opened the menu of ${appLabel}`;
  }
}
