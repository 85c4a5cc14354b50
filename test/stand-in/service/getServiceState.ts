import type { ServiceState } from '../../../services/input/serviceState';
import { kotlinFacade } from '../engine/kotlinFacade';
import { getKeyImitation } from '../engine/phoneLogic';
import { getGrantedAccesses } from '../phone/accesses';
import { getScreen } from '../phone/selectors';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import type { ServiceProcess } from './ServiceProcess';

export function getServiceState(phone: SimulatedPhone, service: ServiceProcess): ServiceState {
  const { state } = phone;
  const { status } = service.runtime.getState();
  const { pause, hiddenLayoutIds = [] } = service.files.getState();
  const canCaptureMouse = kotlinFacade.isMouseCaptureSupported(state.apiLevel);
  return {
    accessibility: state.service,
    overlayGranted: state.accesses.includes('OVERLAY'),
    notificationAccess: state.accesses.includes('LISTENER'),
    grantedAccesses: getGrantedAccesses(state),
    isBatteryRestricted: state.isBatteryRestricted,
    isPaused: pause !== undefined && phone.getWallTime().epochMs < (pause.endEpochMs ?? Infinity),
    activeLayers: status?.activeLayers ?? [],
    hiddenLayoutIds,
    isTestRunning: status?.isTestRunning ?? false,
    apiLevel: state.apiLevel,
    screen: getScreen(state),
    inputDevices: state.inputDevices,
    supportsFingerprintGestures: state.supportsFingerprintGestures,
    keyImitation: getKeyImitation(state.apiLevel, state.keyboard === 'SELECTED'),
    keyboard: state.keyboard,
    sideKey: state.sideKey,
    mouseCapture: canCaptureMouse ? state.mouseCapture : 'UNSUPPORTED',
  };
}
