import type { HelpTopic } from './TopicCard';

export const PRIVACY_TOPICS: readonly HelpTopic[] = [
  {
    icon: 'wifi-off',
    title: 'Nothing leaves this phone',
    paragraphs: [
      'Knurl collects no data and sends nothing over the internet. It has no internet permission, no accounts, no ads, no analytics and no crash reporting.',
    ],
  },
  {
    icon: 'eye',
    title: 'What the service sees',
    paragraphs: [
      'It sees key presses and which app is in front, so that it can apply your key maps. It reads the screen only when an action needs that, or when you capture a screenshot.',
      'The Test log stays in memory. It never holds a key that belongs to no key map, or the text that an action types.',
    ],
  },
  {
    icon: 'smartphone',
    title: 'What is stored',
    paragraphs: [
      "Your key maps, layouts and settings, with copies for recovery and undo, in Knurl's private storage. They stay out of Android's cloud backup, and uninstalling deletes them.",
    ],
  },
  {
    icon: 'share-2',
    title: 'What you can share',
    paragraphs: [
      "A backup or a device report goes only where you send it. A backup isn't encrypted, and holds any text and phone numbers in your actions.",
    ],
  },
  {
    icon: 'power',
    title: 'You stay in control',
    paragraphs: ["You can turn the service off at any time in Android's accessibility settings."],
  },
];
