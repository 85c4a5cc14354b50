import {
  defineAction,
  defineMacro,
  defineToast,
  repeatAfterRelease,
  repeatWhileHeld,
} from './support/keyMaps';
import { playTimeline } from './support/timeline';

const failBrokenToast = { failCall: (call) => (call.text === 'broken' ? 'It broke.' : undefined) };

describe('rule 14: order and timing', () => {
  const threeSteps = defineMacro(
    'A',
    defineToast('one', { delayAfterMs: 500 }),
    defineToast('two', { delayAfterMs: 250 }),
    defineToast('three'),
  );

  test('each action follows the delay of the one before, beyond the release', () => {
    expect(playTimeline([threeSteps], 'A+10 A-20').ran).toEqual(['one@10', 'two@510', 'three@760']);
  });

  test('each firing is its own run', () => {
    expect(playTimeline([threeSteps], 'A+0 A-20 A+100').runTimes).toEqual([
      0, 100, 500, 600, 750, 850,
    ]);
  });

  test('actions with no delay are logged in list order', () => {
    const keyMap = defineMacro(
      'A',
      defineToast('one'),
      defineAction('DO_NOTHING'),
      defineToast('two'),
    );
    expect(playTimeline([keyMap], 'A+0').ran).toEqual(['one@0', 'DO_NOTHING@0', 'two@0']);
  });

  test('a failed action is reported and the macro goes on', () => {
    const keyMap = defineMacro(
      'A',
      defineToast('broken', { delayAfterMs: 100 }),
      defineToast('next'),
    );
    expect(playTimeline([keyMap], 'A+0', failBrokenToast)).toMatchObject({
      failed: ['broken@0'],
      failureReasons: ['It broke.'],
      ran: ['next@100'],
    });
  });

  test('a trigger vibrates only if it is set to', () => {
    const vibrating = { ...threeSteps, trigger: { ...threeSteps.trigger, vibrate: true } };
    const countVibrations = (keyMap) =>
      playTimeline([keyMap], 'A+0').calls.filter(({ call }) => call === 'vibrate').length;
    expect([countVibrations(vibrating), countVibrations(threeSteps)]).toEqual([1, 0]);
  });
});

describe('rule 15: repeats', () => {
  test('the next action follows the first run of a repeat', () => {
    const keyMap = defineMacro(
      'A',
      defineToast('tick', { ...repeatWhileHeld(100), delayAfterMs: 150 }),
      defineToast('next'),
    );
    expect(playTimeline([keyMap], 'A+0 A-250').ran).toEqual([
      'tick@0',
      'tick@100',
      'next@150',
      'tick@200',
    ]);
  });

  test.each([
    [1, [0]],
    [3, [0, 100, 200]],
  ])('a limit of %i counts every run', (limit, expected) => {
    expect(
      playTimeline(
        [defineMacro('A', defineToast('tick', repeatAfterRelease(100, limit)))],
        'A+0 A-10',
      ).runTimes,
    ).toEqual(expected);
  });

  test.each([
    ['A', 'A+0 A-199', [0, 100]],
    ['A', 'A+0 A-200', [0, 100, 200]],
    ['A & B', 'A+0 B+10 A-150 B-900', [10, 110]],
    ['A, B', 'A+0 B+10 A-20 B-150', [10, 110]],
    ['CTRL_LEFT & A', 'CTRL_LEFT+0 A+10 CTRL_LEFT-150 A-900', [10, 110]],
    ['swipe:UP', 'swipe:UP+0', [0]],
  ])('a repeat of %s on %s ends at the release', (notation, timeline, expected) => {
    expect(
      playTimeline([defineMacro(notation, defineToast('tick', repeatWhileHeld(100)))], timeline)
        .runTimes,
    ).toEqual(expected);
  });

  test('a repeat whose trigger is already released runs once', () => {
    const keyMap = defineMacro(
      'A',
      defineToast('first', { delayAfterMs: 500 }),
      defineToast('tick', repeatWhileHeld(100)),
    );
    expect(playTimeline([keyMap], 'A+0 A-100').ran).toEqual(['first@0', 'tick@500']);
  });

  test('a repeat whose run fails ends', () => {
    const keyMap = defineMacro('A', defineToast('broken', repeatAfterRelease(100)));
    expect(playTimeline([keyMap], 'A+0', failBrokenToast).failed).toEqual(['broken@0']);
  });
});

describe('rule 17: at most 20 repeats', () => {
  const defineRepeats = (count) =>
    Array.from({ length: count }, (_, index) =>
      defineToast(`tick${index + 1}`, repeatWhileHeld(100)),
    );

  test('20 repeats all run', () => {
    expect(playTimeline([defineMacro('A', ...defineRepeats(20))], 'A+0 A-150').ran).toHaveLength(
      40,
    );
  });

  test('the 21st does not run and is reported', () => {
    const result = playTimeline([defineMacro('A', ...defineRepeats(21))], 'A+0 A-150');
    expect(result.failed).toEqual(['tick21@0']);
    expect(result.ran).toHaveLength(40);
  });

  test('an ended repeat frees its slot', () => {
    expect(
      playTimeline([defineMacro('A', ...defineRepeats(20))], 'A+0 A-50 A+100 A-150').failed,
    ).toEqual([]);
  });
});

describe('rule 18: holds', () => {
  const holdX = defineAction('KEY_EVENT', { keyCode: 52 }, { holdDown: true });

  test('a held key stays down until the trigger is released', () => {
    expect(playTimeline([defineMacro('A', holdX)], 'A+0 A-700').sentKeys).toEqual([
      'X DOWN@0',
      'X UP@700',
    ]);
  });

  test('after the release it is a plain press', () => {
    const keyMap = defineMacro('A', defineToast('first', { delayAfterMs: 500 }), holdX);
    expect(playTimeline([keyMap], 'A+0 A-100').sentKeys).toEqual(['X PRESS@500']);
  });

  test('a repeating held key goes up before each new down', () => {
    const { sentKeys } = playTimeline(
      [defineMacro('A', { ...holdX, ...repeatWhileHeld(100) })],
      'A+0 A-150',
    );
    expect(sentKeys).toEqual(['X DOWN@0', 'X UP@100', 'X DOWN@100', 'X UP@150']);
  });

  test('a flashlight that is on while held goes off at the release', () => {
    const { calls } = playTimeline(
      [defineMacro('A', defineAction('FLASHLIGHT', { whileHeld: true }))],
      'A+0 A-700',
    );
    expect(calls).toMatchObject([
      { t: 0, mode: 'ON' },
      { t: 700, mode: 'OFF' },
    ]);
  });
});
