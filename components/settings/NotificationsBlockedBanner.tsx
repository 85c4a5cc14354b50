import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useServiceState } from '../../hooks/useServiceState';
import { Banner } from '../ui';

export function NotificationsBlockedBanner() {
  const isGranted = useServiceState((state) => state.grantedAccesses.includes('NOTIFY'));
  const requestAccess = useAccessRequest();
  if (isGranted) return null;
  return (
    <Banner
      tone="warning"
      message="Android hides the notification until you allow it."
      action={{
        label: 'Allow',
        accessibilityLabel: 'Allow notifications',
        onPress: () => requestAccess('NOTIFY'),
      }}
    />
  );
}
