import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildAppData, buildButton, buildKeyMap, buildLayout } from '../support/builders';
import { requireCleanConsole } from './support/cleanConsole';
import { renderApp } from './support/renderScreen';
import { reportLayouts } from './support/reportLayouts';

// A covered Modal has `aria-hidden`. Android ignores it, but queries skip the sheet stacked inside.
const INCLUDE_HIDDEN = { includeHiddenElements: true };

const data = buildAppData(
  [
    buildKeyMap({
      id: 'torch',
      loop: { stopOnRelease: true },
      name: 'Torch',
      constraints: [{ type: 'CHARGING' }],
    }),
    buildKeyMap({ id: 'broken', name: 'Broken', keys: ['button:deleted'], enabled: false }),
  ],
  [buildLayout('reading', [buildButton('play')])],
);

const openRoute = (href) => act(async () => router.navigate(href));
const getHeading = (name) => screen.getByRole('heading', { name });

function pressButton(name) {
  const button = screen.getByRole('button', { name });
  return act(async () => fireEvent.press(button));
}

requireCleanConsole();

test('a fresh install opens onboarding, which leads to Key maps', async () => {
  await renderApp({ data: { ...data, settings: { ...data.settings, onboardingDone: false } } });
  await pressButton('Continue');
  expect(getHeading('Key maps')).toBeOnTheScreen();
});

describe('after onboarding', () => {
  beforeEach(() => renderApp({ data }));

  test.each([
    ['/', 'Key maps'],
    ['/floating', 'Floating layouts'],
    ['/log', 'Test log'],
    ['/settings', 'Settings'],
    ['/onboarding', 'Service status'],
    ['/keymap/new', 'Pick a button'],
    ['/keymap/torch', 'Torch'],
    ['/layout/new', 'Layout 1'],
    ['/layout/reading', 'Reading'],
    ['/restore', 'Restore'],
    ['/input-setup', 'Input set-up'],
    ['/input-setup?topic=side-key', '1. Offer Knurl'],
    ['/input-setup?topic=keyboard', '1. Enable it'],
    ['/input-setup?topic=headset', 'Wired headsets'],
    ['/input-setup?topic=mouse', /^Mouse/],
    ['/screen-reader-help', 'Screen reader help'],
    ['/about', 'About'],
  ])('%s shows the heading %s', async (href, heading) => {
    await openRoute(href);
    await reportLayouts();
    expect(getHeading(heading)).toBeOnTheScreen();
  });

  test.each([
    ['/keymap/torch', ['Record'], 'Press your keys'],
    ['/keymap/torch', ['Rename'], 'Name this key map'],
    ['/keymap/torch', ['Choose a key'], 'Volume up'],
    ['/keymap/torch', ['Add floating button'], 'Choose a floating button'],
    ['/keymap/torch', [/Any input device$/], 'Works whichever device sends the key'],
    ['/keymap/torch?tab=actions', ['Add action'], 'All'],
    ['/keymap/torch?tab=actions', [/^Flashlight toggle/], 'Action options'],
    ['/keymap/torch?tab=actions', ['Loop options'], 'Loop limit'],
    ['/keymap/torch?tab=constraints', ['Add constraint', 'App in foreground'], 'Choose an app'],
    ['/keymap/torch?tab=constraints', ['Remove Charging', 'Back'], 'Discard changes?'],
    ['/floating', ['Options for Reading', 'Rename'], 'Rename layout'],
    ['/layout/reading', ['Screenshot'], 'Use a screenshot'],
    ['/log', ['Key tester'], 'Press any button'],
  ])('on %s, pressing %p shows "%s"', async (href, buttonNames, text) => {
    await openRoute(href);
    await reportLayouts();
    for (const name of buttonNames) await pressButton(name);
    expect(screen.getByText(text, INCLUDE_HIDDEN)).toBeOnTheScreen();
  });

  describe('a sheet whose screen is covered by another', () => {
    beforeEach(async () => {
      await openRoute('/keymap/broken');
      await pressButton('Fix');
      await pressButton('Replace with a floating button');
      const createButton = screen.getByLabelText('Create a layout', INCLUDE_HIDDEN);
      await act(async () => fireEvent.press(createButton));
    });

    test('closes its window', () => {
      expect(screen.queryByText('Fix this key', INCLUDE_HIDDEN)).toBeNull();
    });

    test('opens again on return', async () => {
      await pressButton('Back');
      expect(getHeading('Fix this key')).toBeOnTheScreen();
    });
  });
});
