import { exportBackup } from '../services/state/backupCommands';
import { createDeviceReport } from '../services/state/deviceReport';
import { useAppState } from './useAppState';
import { useToast } from './useToast';

export function useShareCommands() {
  const appState = useAppState();
  const showToast = useToast();

  function shareBackup(): Promise<void> {
    return exportBackup(appState).catch(() => {
      showToast({
        title: "Couldn't export the backup",
        message: "This phone's storage may be full.",
        action: { label: 'Retry', onPress: shareBackup },
      });
    });
  }

  function shareDeviceReport(): Promise<void> {
    const { share, device } = appState.services;
    return share.shareText(createDeviceReport(device, appState.phoneStore.getState())).catch(() => {
      showToast({
        title: "Couldn't open the share sheet",
        action: { label: 'Retry', onPress: shareDeviceReport },
      });
    });
  }

  return { shareBackup, shareDeviceReport };
}
