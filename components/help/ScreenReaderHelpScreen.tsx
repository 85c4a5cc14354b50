import { useGoBack } from '../../hooks/useGoBack';
import { Screen, Text } from '../ui';
import { SCREEN_READER_TOPICS } from './screenReaderTopics';
import { TopicCard } from './TopicCard';

export function ScreenReaderHelpScreen() {
  const goBack = useGoBack('/settings');
  return (
    <Screen title="Screen reader help" onBack={goBack}>
      <Text color="muted">
        Each topic starts with a heading. Set the reading control to Headings, then swipe down to
        jump to the next one.
      </Text>
      {SCREEN_READER_TOPICS.map((topic) => (
        <TopicCard key={topic.title} topic={topic} headingLevel={2} />
      ))}
    </Screen>
  );
}
