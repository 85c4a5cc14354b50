import { useRouter } from 'expo-router';

import { useGoBack } from '../../hooks/useGoBack';
import { useServiceState } from '../../hooks/useServiceState';
import { useShareCommands } from '../../hooks/useShareCommands';
import { CapIllustration } from '../help/CapIllustration';
import { Badge, Button, EmptyState, ListCard, ListRow, Screen, Text } from '../ui';
import { SETUP_TOPICS } from './setupTopics';

function TopicList() {
  const router = useRouter();
  const serviceState = useServiceState((state) => state);
  const { shareDeviceReport } = useShareCommands();
  return (
    <>
      <Text color="muted">
        Volume keys, gamepad buttons and keyboards work as they are. Android hides these inputs
        until you set them up.
      </Text>
      <ListCard>
        {SETUP_TOPICS.map(({ id, icon, title, summary, isOn }) => (
          <ListRow
            key={id}
            icon={icon}
            title={title}
            subtitle={summary}
            trailing={isOn?.(serviceState) && <Badge tone="good" label="On" />}
            hasChevron
            onPress={() => router.push(`/input-setup?topic=${id}`)}
          />
        ))}
      </ListCard>
      <Button
        variant="text"
        label="Report a button that doesn't work"
        onPress={shareDeviceReport}
      />
    </>
  );
}

/** Shows the list of topics unless `topicId` names one. */
export function InputSetupScreen({ topicId }: { topicId?: string }) {
  const goBack = useGoBack('/settings');
  const topic = SETUP_TOPICS.find(({ id }) => id === topicId);
  if (!topic) {
    return (
      <Screen title="Input set-up" onBack={goBack}>
        <TopicList />
      </Screen>
    );
  }
  return (
    <Screen title={topic.title} onBack={goBack}>
      <EmptyState
        title={topic.headline}
        message={topic.introduction}
        illustration={<CapIllustration labels={topic.capLabels} />}
      />
      <topic.Content />
    </Screen>
  );
}
