import { defineAction, defineMacro, defineMap, IN_READER } from './support/keyMaps';
import { pauseAt, playTimeline, sendCommandAt, setKeyMapsAt } from './support/timeline';

const ON_MEDIA_LAYER = { type: 'LAYER_ACTIVE', layer: 'Media' };

function defineLayerMaps(mode, layerConstraints = [ON_MEDIA_LAYER]) {
  return [
    defineMacro('F1', defineAction('LAYER', { layer: 'Media', mode })),
    defineMap('A', { id: 'base' }),
    defineMap('A', { id: 'layer', constraints: layerConstraints }),
    defineMap('B'),
  ];
}

test.each([
  [
    'HOLD lasts until its trigger is released',
    'HOLD',
    'F1+0 A+10 A+20 F1-30 A+40',
    ['F1@0', 'layer@10', 'layer@20', 'base@40'],
  ],
  [
    'TOGGLE lasts until it runs again',
    'TOGGLE',
    'F1+0 F1-5 A+10 F1+20 A+30',
    ['F1@0', 'layer@10', 'F1@20', 'base@30'],
  ],
  [
    'ONCE lasts until a map on the layer has fired',
    'ONCE',
    'F1+0 F1-5 B+10 A+20 A+30',
    ['F1@0', 'B@10', 'layer@20', 'base@30'],
  ],
  [
    'HOLD by two presses lasts until both are released',
    'HOLD',
    'F1+0 F1@pad+5 F1-10 A+20',
    ['F1@0', 'F1@5', 'layer@20'],
  ],
])('%s', (_, mode, timeline, expected) => {
  expect(playTimeline(defineLayerMaps(mode), timeline).fired).toEqual(expected);
});

test('a map on the layer that is not live does not shadow the key', () => {
  expect(
    playTimeline(defineLayerMaps('HOLD', [ON_MEDIA_LAYER, IN_READER]), 'F1+0 A+10').fired,
  ).toContain('base@10');
});

test('a shadowed map is no rival', () => {
  expect(
    playTimeline([...defineLayerMaps('HOLD'), defineMap('double A')], 'F1+0 A+10').fired,
  ).toContain('layer@10');
});

test('a sequence that starts on a modifier preempts a combination on the active layer', () => {
  const keyMaps = [
    ...defineLayerMaps('TOGGLE'),
    defineMap('CTRL_LEFT, C'),
    defineMap('CTRL_LEFT & C', { constraints: [ON_MEDIA_LAYER] }),
  ];

  expect(playTimeline(keyMaps, 'F1+0 F1-5 CTRL_LEFT+10 C+20').fired).toEqual([
    'F1@0',
    'CTRL_LEFT, C@20',
  ]);
});

test('the status names the active layer', () => {
  expect(playTimeline(defineLayerMaps('TOGGLE'), 'F1+0 F1-5').status.activeLayers).toEqual([
    'Media',
  ]);
});

test.each([
  ['pausing', pauseAt(100)],
  ['stopping the service', sendCommandAt(100, 'stop')],
  ['deleting the only map that switches it', setKeyMapsAt(100, defineLayerMaps('TOGGLE').slice(1))],
  [
    'disabling the maps',
    setKeyMapsAt(
      100,
      defineLayerMaps('TOGGLE').map((keyMap) => ({ ...keyMap, enabled: false })),
    ),
  ],
])('%s clears the layer', (_, step) => {
  expect(playTimeline(defineLayerMaps('TOGGLE'), ['F1+0 F1-5', step]).status.activeLayers).toEqual(
    [],
  );
});
