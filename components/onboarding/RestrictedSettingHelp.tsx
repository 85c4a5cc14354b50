import { useState } from 'react';

import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useServiceState } from '../../hooks/useServiceState';
import { Button, KeyCap, Row, Sheet, Text } from '../ui';

const RESTRICTED_SETTINGS_MIN_API = 33;

const STEPS = [
  'Try once to turn Knurl on, and close the “Restricted setting” message.',
  'Open App info, then the menu at the top right.',
  'Choose “Allow restricted settings”, then turn Knurl on again.',
];

/** Renders nothing where Android has no such block, or nothing is left to block. */
export function RestrictedSettingHelp() {
  const [isOpen, setIsOpen] = useState(false);
  const openSettings = useOpenSettings();
  const canBeBlocked = useServiceState(
    ({ apiLevel, accessibility, notificationAccess }) =>
      apiLevel >= RESTRICTED_SETTINGS_MIN_API &&
      (accessibility === 'STOPPED' || !notificationAccess),
  );
  if (!canBeBlocked) return null;

  return (
    <>
      <Button variant="text" label="Seeing “Restricted setting”?" onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title="Restricted setting"
        onClose={() => setIsOpen(false)}
        footer={<Button label="Open App info" onPress={() => openSettings('APP_INFO')} />}
      >
        <Text color="muted">
          Android blocks the service and notification access for an app that was installed from a
          file, until you allow them.
        </Text>
        {STEPS.map((step, index) => (
          <Row key={step} accessible>
            <KeyCap label={String(index + 1)} />
            <Text>{step}</Text>
          </Row>
        ))}
      </Sheet>
    </>
  );
}
