import { KeyCap, Row } from '../ui';

export function CapIllustration({ labels }: { labels: readonly string[] }) {
  return (
    <Row $wrap $gap="small" $justify="center">
      {labels.map((label) => (
        <KeyCap key={label} label={label} size="large" />
      ))}
    </Row>
  );
}
