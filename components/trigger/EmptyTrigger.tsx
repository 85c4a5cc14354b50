import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { Column, EmptyState, KeyCap, Row, Text } from '../ui';

const TITLE = 'Pick a button';
const MESSAGE = 'Tap Record, then press a key on your phone, gamepad, keyboard or headset.';

/** In a short window it takes one row, so that Record stays in view below it. */
export function EmptyTrigger() {
  const isShortWindow = useIsShortWindow();
  const keyCap = <KeyCap label="?" size="large" />;
  if (!isShortWindow) return <EmptyState illustration={keyCap} title={TITLE} message={MESSAGE} />;
  return (
    <Row $gap="large">
      <Column aria-hidden>{keyCap}</Column>
      <Column $gap="none" $fill>
        <Text role="heading" aria-level={2} variant="heading">
          {TITLE}
        </Text>
        <Text variant="caption" color="muted">
          {MESSAGE}
        </Text>
      </Column>
    </Row>
  );
}
