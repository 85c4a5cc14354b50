import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { useServiceState } from '../../hooks/useServiceState';
import { ACCESS_LABELS } from '../../services/common/access';
import { Badge, ListCard, ListRow } from '../ui';

const PERMISSIONS = [
  {
    access: 'ACCESSIBILITY',
    icon: 'accessibility',
    title: 'Accessibility service',
    purpose: 'Sees keys, runs actions',
  },
  {
    access: 'OVERLAY',
    icon: 'layers',
    title: ACCESS_LABELS.OVERLAY,
    purpose: 'Shows floating buttons',
  },
  {
    access: 'LISTENER',
    icon: 'bell',
    title: ACCESS_LABELS.LISTENER,
    purpose: 'Knows when media plays',
  },
] as const;

export function PermissionList() {
  const requestAccess = useAccessRequest();
  const openSettings = useOpenSettings();
  const grants = useServiceState((state) => ({
    ACCESSIBILITY: state.accessibility !== 'STOPPED',
    OVERLAY: state.overlayGranted,
    LISTENER: state.notificationAccess,
  }));

  return (
    <ListCard>
      {PERMISSIONS.map(({ access, icon, title, purpose }) => {
        const isGranted = grants[access];
        const status = isGranted ? 'Granted' : 'Missing';
        return (
          <ListRow
            key={access}
            icon={icon}
            title={title}
            subtitle={purpose}
            accessibilityLabel={`${title}, ${status}. ${purpose}`}
            trailing={<Badge label={status} tone={isGranted ? 'good' : 'warning'} />}
            onPress={() => (isGranted ? openSettings(access) : requestAccess(access))}
          />
        );
      })}
    </ListCard>
  );
}
