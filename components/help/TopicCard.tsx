import { Card, IconTile, Row, Text, type IconName } from '../ui';

export type HelpTopic = { icon: IconName; title: string; paragraphs: readonly string[] };

/** Each paragraph is its own element, so that a screen reader can step through them. */
export function TopicCard({ topic, headingLevel }: { topic: HelpTopic; headingLevel: number }) {
  return (
    <Card $gap="small">
      <Row>
        <IconTile icon={topic.icon} />
        <Text role="heading" aria-level={headingLevel} variant="label">
          {topic.title}
        </Text>
      </Row>
      {topic.paragraphs.map((paragraph) => (
        <Text key={paragraph} color="muted">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
