import { useInputSetup } from '../../hooks/useInputSetup';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useServiceState } from '../../hooks/useServiceState';
import { KEY_CODES } from '../../services/keys/keyCodes';
import { getKeyName } from '../../services/keys/catalogue';
import { Banner, Button } from '../ui';
import { SetupStep } from './SetupStep';

export function SideKeySetup() {
  const sideKey = useServiceState((state) => state.sideKey);
  const { setSideKeyEnabled } = useInputSetup();
  const openSettings = useOpenSettings();
  const isEnabled = sideKey !== 'DISABLED';

  return (
    <>
      <SetupStep
        stepNumber={1}
        title="Offer Knurl"
        description="This adds Knurl to Android's list of digital assistants."
        isDone={isEnabled}
      >
        <Button
          variant={isEnabled ? 'text' : 'filled'}
          label={isEnabled ? 'Remove from assistants' : 'Add to assistants'}
          onPress={() => setSideKeyEnabled(!isEnabled)}
        />
      </SetupStep>
      <SetupStep
        stepNumber={2}
        title="Choose Knurl"
        description="Make Knurl the default digital assistant. Your usual assistant then no longer opens from the side key or the corner swipe."
        isDone={sideKey === 'SELECTED'}
      >
        {isEnabled && (
          <Button
            variant={sideKey === 'ENABLED' ? 'filled' : 'text'}
            label="Open assistant settings"
            onPress={() => openSettings('ASSISTANT')}
          />
        )}
      </SetupStep>
      <SetupStep
        stepNumber={3}
        title="Record it"
        description={`In your phone's settings, set holding the side or power key to open the assistant. It then records as “${getKeyName(KEY_CODES.ASSIST)}”.`}
      />
      <Banner
        tone="neutral"
        message="Android doesn't report the release, so each hold counts as one short press."
      />
    </>
  );
}
