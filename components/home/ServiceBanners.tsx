import { router } from 'expo-router';

import { useServices } from '../../hooks/useServices';
import { useServiceState } from '../../hooks/useServiceState';
import { useToast } from '../../hooks/useToast';
import { formatCount, formatList } from '../../services/common/format';
import { ServiceOffBanner } from '../access/ServiceOffBanner';
import { StorageBanners } from '../storage/StorageBanners';
import { Banner, Column } from '../ui';

function openServiceStatus() {
  router.navigate('/onboarding');
}

function ServiceStateBanner() {
  const accessibility = useServiceState((state) => state.accessibility);
  const isPaused = useServiceState((state) => state.isPaused);
  const { input } = useServices();
  const showToast = useToast();

  function togglePaused() {
    input.setPaused(!isPaused).catch(() =>
      showToast({
        title: isPaused ? "Couldn't resume" : "Couldn't pause",
        message: 'Try again.',
      }),
    );
  }

  if (accessibility === 'STOPPED') {
    return <ServiceOffBanner title="Stopped" />;
  }
  if (accessibility === 'CRASHED') {
    return (
      <Banner
        tone="danger"
        title="Crashed"
        action={{ label: 'Fix', accessibilityLabel: 'Fix the service', onPress: openServiceStatus }}
      />
    );
  }
  if (isPaused) {
    return (
      <Banner
        tone="warning"
        icon="circle-pause"
        title="Paused"
        action={{ label: 'Resume', onPress: togglePaused }}
      />
    );
  }
  return <Banner tone="good" title="Running" action={{ label: 'Pause', onPress: togglePaused }} />;
}

export function ServiceBanners() {
  const activeLayers = useServiceState((state) => state.activeLayers);
  const missingCount = useServiceState(
    ({ accessibility, overlayGranted, notificationAccess }) =>
      [accessibility === 'STOPPED', !overlayGranted, !notificationAccess].filter(Boolean).length,
  );
  return (
    <Column $gap="small">
      <ServiceStateBanner />
      {activeLayers.length > 0 && (
        <Banner
          tone="accent"
          icon="layers"
          title={`${activeLayers.length === 1 ? 'Active layer' : 'Active layers'}: ${formatList(activeLayers)}`}
        />
      )}
      {missingCount > 0 && (
        <Banner
          tone="neutral"
          message={`${formatCount(missingCount, 'permission')} missing`}
          action={{
            label: 'Review',
            accessibilityLabel: 'Review permissions',
            onPress: openServiceStatus,
          }}
        />
      )}
      <StorageBanners />
    </Column>
  );
}
