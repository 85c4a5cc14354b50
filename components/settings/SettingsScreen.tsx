import { useRouter } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Info from 'lucide-react-native/icons/info';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Upload from 'lucide-react-native/icons/upload';
import Vibrate from 'lucide-react-native/icons/vibrate';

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
          icon={Vibrate}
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
          icon={Bell}
          label="Show notification for service"
          subtitle="Pause and resume from any app"
          value={settings.showServiceNotification}
          onChange={(showServiceNotification) => updateSettings({ showServiceNotification })}
        />
        <ListRow
          icon={ShieldCheck}
          title="Permissions"
          subtitle="What Knurl may do, and why"
          hasChevron
          onPress={() => router.push('/onboarding')}
        />
        <ListRow
          icon={Gamepad2}
          title="Input set-up"
          subtitle="Side key, keyboard, headset, mouse"
          hasChevron
          onPress={() => router.push('/input-setup')}
        />
      </ListCard>

      <SectionTitle>Your data</SectionTitle>
      <ListCard>
        <ListRow
          icon={Upload}
          title="Backup"
          subtitle="Export everything to a JSON file"
          onPress={shareBackup}
        />
        <ListRow
          icon={Download}
          title="Restore"
          subtitle="Import a Knurl or Key Mapper file"
          hasChevron
          onPress={() => router.push('/restore')}
        />
      </ListCard>

      <SectionTitle>Help</SectionTitle>
      <ListCard>
        <ListRow
          icon={AudioLines}
          title="Screen reader help"
          subtitle="Using Knurl with TalkBack"
          hasChevron
          onPress={() => router.push('/screen-reader-help')}
        />
        <ListRow
          icon={MessageSquareWarning}
          title="Report device problem"
          subtitle="For a button that doesn't work"
          onPress={shareDeviceReport}
        />
        <ListRow
          icon={Info}
          title="About"
          subtitle={`Version ${device.appVersion} and privacy`}
          hasChevron
          onPress={() => router.push('/about')}
        />
      </ListCard>
    </Screen>
  );
}
