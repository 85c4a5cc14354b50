import { useGoBack } from '../../hooks/useGoBack';
import { useServices } from '../../hooks/useServices';
import { EmptyState, Screen, SectionTitle } from '../ui';
import { CapIllustration } from './CapIllustration';
import { PRIVACY_TOPICS } from './privacyTopics';
import { TopicCard } from './TopicCard';

export function AboutScreen() {
  const goBack = useGoBack('/settings');
  const { device } = useServices();
  return (
    <Screen title="About" onBack={goBack}>
      <EmptyState
        title="Give every button a second job."
        message={`Version ${device.appVersion}`}
        illustration={<CapIllustration labels={['Knurl']} />}
      />
      <SectionTitle>Privacy</SectionTitle>
      {PRIVACY_TOPICS.map((topic) => (
        <TopicCard key={topic.title} topic={topic} headingLevel={3} />
      ))}
    </Screen>
  );
}
