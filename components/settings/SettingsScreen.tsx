import { useRouter } from 'expo-router';

import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useShareCommands } from '../../hooks/useShareCommands';
import { StorageBanners } from '../storage/StorageBanners';
import { ListCard, ListRow, Screen, SectionTitle, SwitchRow } from '../ui';
import { DefaultsCard } from './DefaultsCard';
import { NotificationsBlockedBanner } from './NotificationsBlockedBanner';

export function SettingsScreen() {
  const router = useRouter();
  const { device } = useServices();
  const { settings, updateSettings } = useSettings();
  const { shareBackup, shareDeviceReport } = useShareCommands();

  return (
    <Screen title="Settings" isTab>
      <StorageBanners />

      <SectionTitle>Defaults for new triggers and actions</SectionTitle>
      <DefaultsCard />
      <ListCard>
        <SwitchRow
          icon="vibrate"
          label="Vibration"
          subtitle="Vibrate when a trigger fires"
          value={settings.vibrate}
          onChange={(vibrate) => updateSettings({ vibrate })}
        />
      </ListCard>

      <SectionTitle>Service</SectionTitle>
      {settings.showServiceNotification && <NotificationsBlockedBanner />}
      <ListCard>
        <SwitchRow
          icon="bell"
          label="Show notification for service"
          subtitle="Pause and resume from any app"
          value={settings.showServiceNotification}
          onChange={(showServiceNotification) => updateSettings({ showServiceNotification })}
        />
        <ListRow
          icon="shield-check"
          title="Permissions"
          subtitle="What Knurl may do, and why"
          hasChevron
          onPress={() => router.navigate('/onboarding')}
        />
        <ListRow
          icon="gamepad-2"
          title="Input set-up"
          subtitle="Side key, keyboard, headset, mouse"
          hasChevron
          onPress={() => router.navigate('/input-setup')}
        />
      </ListCard>

      <SectionTitle>Your data</SectionTitle>
      <ListCard>
        <ListRow
          icon="upload"
          title="Backup"
          subtitle="Export everything to a JSON file"
          onPress={shareBackup}
        />
        <ListRow
          icon="download"
          title="Restore"
          subtitle="Import a Knurl or Key Mapper file"
          hasChevron
          onPress={() => router.navigate('/restore')}
        />
      </ListCard>

      <SectionTitle>Help</SectionTitle>
      <ListCard>
        <ListRow
          icon="audio-lines"
          title="Screen reader help"
          subtitle="Using Knurl with TalkBack"
          hasChevron
          onPress={() => router.navigate('/screen-reader-help')}
        />
        <ListRow
          icon="message-square-warning"
          title="Report device problem"
          subtitle="For a button that doesn't work"
          onPress={shareDeviceReport}
        />
        <ListRow
          icon="info"
          title="About"
          subtitle={`Version ${device.appVersion} and privacy`}
          hasChevron
          onPress={() => router.navigate('/about')}
        />
      </ListCard>
    </Screen>
  );
}
