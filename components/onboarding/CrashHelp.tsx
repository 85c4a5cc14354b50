import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useServiceState } from '../../hooks/useServiceState';
import { Banner, ListCard, ListRow } from '../ui';

/** Renders nothing unless the service has crashed. */
export function CrashHelp() {
  const isCrashed = useServiceState((state) => state.accessibility === 'CRASHED');
  const isBatteryRestricted = useServiceState((state) => state.isBatteryRestricted);
  const openSettings = useOpenSettings();
  if (!isCrashed) return null;

  return (
    <>
      <Banner
        tone="danger"
        title="Crashed"
        message="The service is turned on but isn't running. Battery limits are the usual cause."
      />
      <ListCard>
        <ListRow
          icon="rotate-ccw"
          title="Restart the service"
          subtitle="Turn Knurl off, then on again"
          hasChevron
          onPress={() => openSettings('ACCESSIBILITY')}
        />
        <ListRow
          icon="battery-warning"
          title="Remove battery limits"
          subtitle={
            isBatteryRestricted
              ? 'Choose Knurl, then Unrestricted'
              : "Android sets none, but your phone's maker may have its own"
          }
          hasChevron
          onPress={() => openSettings(isBatteryRestricted ? 'BATTERY' : 'APP_INFO')}
        />
      </ListCard>
    </>
  );
}
