import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useServiceState } from '../../hooks/useServiceState';
import { Banner, Button } from '../ui';
import { SetupStep } from './SetupStep';

export function KeyboardSetup() {
  const keyboard = useServiceState((state) => state.keyboard);
  const openSettings = useOpenSettings();
  const isEnabled = keyboard !== 'DISABLED';
  const isSelected = keyboard === 'SELECTED';

  return (
    <>
      <SetupStep
        stepNumber={1}
        title="Enable it"
        description="Android warns that any keyboard can collect what you type. Knurl's keeps nothing, and has no internet access."
        isDone={isEnabled}
      >
        <Button
          variant={isEnabled ? 'text' : 'filled'}
          label="Open keyboard settings"
          onPress={() => openSettings('KEYBOARDS')}
        />
      </SetupStep>
      <SetupStep
        stepNumber={2}
        title="Switch to it"
        description="It works only while it is the selected keyboard."
        isDone={isSelected}
      >
        {isEnabled && (
          <Button
            variant={isSelected ? 'soft' : 'filled'}
            label={isSelected ? 'Switch back' : 'Switch keyboard'}
            onPress={() => openSettings('KEYBOARD_PICKER')}
          />
        )}
      </SetupStep>
      <Banner
        tone="neutral"
        message="Knurl's keyboard has no letters. In a text field it shows a button that returns to your usual keyboard."
      />
    </>
  );
}
