import { useEffect, useEffectEvent, useState } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useInputEvent } from '../../hooks/useInputEvent';
import { useKeyCapture } from '../../hooks/useKeyCapture';
import { formatDuration } from '../../services/common/format';
import { UNSUPPORTED_INPUT_MESSAGES } from '../../services/triggers/unsupportedInput';
import { applyKeyEvent, type KeyReading } from '../../services/log/keyReadings';
import { getTriggerKeyName } from '../../services/triggers/describeTrigger';
import { getRecordedKeyIdentity } from '../../services/triggers/recording';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { TriggerKeyCap } from '../keys/TriggerKeyCap';
import { Banner, Button, Column, Row, Sheet, Text } from '../ui';

/** Keys are consumed meanwhile, so a user with only a keyboard has to wait for this timeout. */
const CAPTURE_DURATION_MS = 15_000;

function KeyReadingRow({ reading }: { reading: KeyReading }) {
  const identity = getRecordedKeyIdentity(reading);
  const name = getTriggerKeyName(identity, new Map());
  const codes = `Key code ${reading.keyCode} · scan code ${reading.scanCode}`;
  const hold = reading.heldMs === undefined ? 'down' : `held ${formatDuration(reading.heldMs)}`;
  const isKey = identity.source === 'KEY';
  useAnnouncement(reading.heldMs === undefined ? undefined : `${name}, ${hold}`);
  return (
    <Row accessible role="article">
      <Column $fill $gap="none">
        <Text variant="label">{name}</Text>
        {isKey && (
          <Text variant="caption" color="muted">
            {codes}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {isKey ? `${reading.deviceName} · ${hold}` : reading.deviceName}
        </Text>
      </Column>
      <TriggerKeyCap identity={identity} />
    </Row>
  );
}

/** Shows what each button reports. It starts listening when it opens. */
export function KeyTesterSheet({ onClose }: { onClose(): void }) {
  const [readings, setReadings] = useState<KeyReading[]>([]);
  const [unsupportedMessage, setUnsupportedMessage] = useState<string>();
  const { status, startCapture, stopCapture } = useKeyCapture(CAPTURE_DURATION_MS, (event) => {
    setUnsupportedMessage(undefined);
    setReadings((currentReadings) => applyKeyEvent(currentReadings, event));
  });
  useInputEvent('unsupportedInput', ({ kind }) =>
    setUnsupportedMessage(UNSUPPORTED_INPUT_MESSAGES[kind]),
  );
  useAnnouncement(unsupportedMessage);

  const handleMount = useEffectEvent(startCapture);
  useEffect(() => void handleMount(), []);

  return (
    <Sheet
      title="Key tester"
      isTall
      onClose={onClose}
      footer={
        status === 'CAPTURING' ? (
          <Button label="Stop listening" variant="soft" onPress={stopCapture} />
        ) : (
          <Button label="Listen for keys" onPress={startCapture} />
        )
      }
    >
      {status === 'CAPTURING' && (
        <Banner
          tone="accent"
          title="Press any button"
          message={`For ${CAPTURE_DURATION_MS / 1000} seconds, buttons show up here and do nothing else.`}
        />
      )}
      {status === 'SERVICE_OFF' && <ServiceOffBanner title="Turn on the service to test keys" />}
      {(status === 'IDLE' || status === 'ENDED') && (
        <Banner
          tone="neutral"
          title="Not listening"
          message="Buttons and key maps work as usual."
        />
      )}
      {unsupportedMessage ? <Banner tone="warning" title={unsupportedMessage} /> : null}
      {readings.map((reading) => (
        <KeyReadingRow key={reading.id} reading={reading} />
      ))}
    </Sheet>
  );
}
