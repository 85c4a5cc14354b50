import { useRouter } from 'expo-router';

import { TopicCard, type HelpTopic } from '../help/TopicCard';
import { Button } from '../ui';

const HEADSET_TOPICS: readonly HelpTopic[] = [
  {
    icon: 'cable',
    title: 'Wired headsets',
    paragraphs: ['Their buttons arrive like any other key while the screen is on.'],
  },
  {
    icon: 'bluetooth',
    title: 'Bluetooth headsets',
    paragraphs: [
      'Android gives their buttons to the app that last played audio, so a music app can get them first.',
      'With notification access, Knurl can take the buttons back and pass on the presses that it does not use. Grant it under Settings, Permissions.',
      'If Record sees nothing, use “Choose a key” instead.',
    ],
  },
  {
    icon: 'moon',
    title: 'With the screen off',
    paragraphs: [
      'Only volume and headset buttons can arrive, and not during a call. For a key map that runs only then, add the constraint Screen off.',
    ],
  },
  {
    icon: 'mic',
    title: 'Holding the headset button',
    paragraphs: ['That starts your assistant, so it needs the same set-up as the side key.'],
  },
];

export function HeadsetSetup() {
  const router = useRouter();
  return (
    <>
      {HEADSET_TOPICS.map((topic) => (
        <TopicCard key={topic.title} topic={topic} headingLevel={3} />
      ))}
      <Button
        variant="soft"
        label="Set up the side key"
        onPress={() => router.push('/input-setup?topic=side-key')}
      />
    </>
  );
}
