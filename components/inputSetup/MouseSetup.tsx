import { useState } from 'react';

import { useInputSetup } from '../../hooks/useInputSetup';
import { useIsServiceRunning, useServiceState } from '../../hooks/useServiceState';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { Banner, Dialog, ListCard, SwitchRow } from '../ui';

export function MouseSetup() {
  const mouseCapture = useServiceState((state) => state.mouseCapture);
  const isServiceRunning = useIsServiceRunning();
  const { setMouseCapture, confirmMouseCapture } = useInputSetup();
  const [isWarningOpen, setIsWarningOpen] = useState(false);

  if (mouseCapture === 'UNSUPPORTED') {
    return (
      <Banner tone="neutral" message="Capturing the other buttons needs Android 14 or later." />
    );
  }

  function startCapture() {
    setIsWarningOpen(false);
    setMouseCapture(true);
  }

  return (
    <>
      {!isServiceRunning && (
        <ServiceOffBanner message="Capturing mouse buttons needs the service." />
      )}
      <ListCard>
        <SwitchRow
          icon="mouse"
          label="Capture all buttons"
          subtitle="The pointer stops while this is on"
          value={mouseCapture !== 'OFF'}
          isDisabled={!isServiceRunning}
          onChange={(isOn) => (isOn ? setIsWarningOpen(true) : setMouseCapture(false))}
        />
      </ListCard>
      <Banner
        tone="neutral"
        message="Capture suits a mouse that you use only for its buttons, such as a page turner. Turn it off here to get the pointer back."
      />
      <Dialog
        isOpen={isWarningOpen}
        title="The pointer will stop"
        message="Android gives Knurl the whole mouse or none of it. While capture is on, no mouse can point, click or scroll. You will need the touch screen or a keyboard to confirm."
        actions={[{ label: 'Capture', onPress: startCapture }]}
        onClose={() => setIsWarningOpen(false)}
      />
      {/* The service owns the timeout, so capture ends even if this screen is gone. */}
      <Dialog
        isOpen={mouseCapture === 'UNCONFIRMED'}
        title="Keep mouse capture on?"
        message="It turns itself off unless you confirm within 15 seconds."
        cancelLabel="Turn off"
        actions={[{ label: 'Keep on', onPress: confirmMouseCapture }]}
        onClose={() => setMouseCapture(false)}
      />
    </>
  );
}
