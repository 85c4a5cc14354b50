import { DisclosureContext } from '../../contexts/DisclosureContext';
import { useRequiredContext } from '../../contexts/useRequiredContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { Button, Column, ListRow, Sheet, Text } from '../ui';

/** Says what the accessibility service sees and does. `useAccessRequest` opens it. */
export function DisclosureSheet() {
  const { isOpen, setIsOpen } = useRequiredContext(DisclosureContext);
  const openSettings = useOpenSettings();
  const closeSheet = () => setIsOpen(false);

  function handleAgree() {
    closeSheet();
    openSettings('ACCESSIBILITY');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title="What the service does"
      onClose={closeSheet}
      footer={
        <>
          <Button label="Agree and open settings" onPress={handleAgree} />
          <Button label="Not now" variant="text" onPress={closeSheet} />
        </>
      }
    >
      <Column $gap="none">
        <ListRow
          icon="keyboard"
          title="Sees key presses"
          subtitle="From buttons, controllers and physical keyboards, to match your key maps."
        />
        <ListRow
          icon="app-window"
          title="Sees the app in front"
          subtitle="To check constraints. It reads the screen only for actions you set up."
        />
        <ListRow
          icon="pointer"
          title="Acts when you press a key"
          subtitle="It taps, swipes and types for you, and draws your floating buttons."
        />
        <ListRow
          icon="shield-check"
          iconTone="good"
          title="Nothing leaves this phone"
          subtitle="Knurl collects no data and has no internet access."
        />
      </Column>
      <Text color="muted">
        On the next page, choose Knurl and turn it on. You can turn it off there at any time.
      </Text>
    </Sheet>
  );
}
