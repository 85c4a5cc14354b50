import type { HelpTopic } from './TopicCard';

export const SCREEN_READER_TOPICS: readonly HelpTopic[] = [
  {
    icon: 'keyboard',
    title: 'Make a key map',
    paragraphs: [
      'On the Key maps tab, choose Create. The editor has three tabs at the top: Trigger, Actions and Constraints.',
      'On Trigger, choose Record and press your button within 5 seconds. Knurl announces each key as it arrives. If that is too quick, use “Choose a key” instead.',
      'On Actions, choose Add action and search by name. Then choose Save, at the top right.',
    ],
  },
  {
    icon: 'list-checks',
    title: 'Reorder, delete and adjust',
    paragraphs: [
      "Nothing needs dragging. Focus an action's row, open the TalkBack menu and choose Actions to find Move up, Move down and Delete.",
      'Every slider also has Decrease and Increase buttons, and a field where you can type the exact value.',
    ],
  },
  {
    icon: 'headphones',
    title: 'Replace a hard gesture',
    paragraphs: [
      "The Accessibility category has actions for TalkBack's gestures, such as next item, previous item, read on from here and the menu. Put them on a headset, volume or floating button.",
      "Knurl draws TalkBack's default gesture for you. If you changed that gesture in TalkBack, turn on “Use a different gesture” in the action's form.",
    ],
  },
  {
    icon: 'circle-dot',
    title: 'Floating buttons',
    paragraphs: [
      "In the layout editor, focus a button and use its actions to move it, or open it and type its position. TalkBack reads a button's label, so give it a word rather than a symbol.",
      'Over other apps, double-tap a floating button for a short press. A long press and a double press are among its actions.',
    ],
  },
  {
    icon: 'pointer',
    title: 'Taps and swipes in macros',
    paragraphs: [
      'TalkBack takes the taps and swipes that a macro draws as your own, so a Tap may only move the focus.',
      'To press something reliably, use the action Press item by name or Activate focused item.',
    ],
  },
  {
    icon: 'activity',
    title: 'Know what happened',
    paragraphs: [
      'Turn on Vibrate on trigger, or add the action Say text, to feel or hear that a key map fired.',
      "If one didn't fire, the Test log tab says why in a sentence.",
    ],
  },
  {
    icon: 'life-buoy',
    title: 'If a key map gets in your way',
    paragraphs: [
      "Choose Pause in Knurl's notification, in its Quick Settings tile, or at the top of the Key maps tab. Every button then works as usual.",
      "Holding both volume keys for 3 seconds is Android's shortcut for TalkBack. Avoid it as a trigger.",
    ],
  },
];
