import { Badge, Column, Row, Text, type Tone } from '../ui';

type RemarkProps = { label: string; tone: Tone; messages: readonly string[] };

/** A badge with the sentences that explain it. Draws nothing if `messages` is empty. */
export function Remark({ label, tone, messages }: RemarkProps) {
  if (messages.length === 0) return null;
  return (
    <Column $gap="tiny" accessible>
      <Row>
        <Badge label={label} tone={tone} />
      </Row>
      {[...new Set(messages)].map((message) => (
        <Text key={message} variant="caption" color="muted">
          {message}
        </Text>
      ))}
    </Column>
  );
}
