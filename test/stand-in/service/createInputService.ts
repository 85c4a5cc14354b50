import type { CompiledMacro } from '../../../services/input/engineConfig';
import { type InputService, SERVICE_OFF } from '../../../services/input/InputService';
import { createCatalogueCalls, type ImageSource } from './createCatalogueCalls';
import { createMouseCapture } from './createMouseCapture';
import { getServiceState } from './getServiceState';
import { PACKAGES } from '../phone/apps';
import { openApp, openSettingsPage } from '../phone/calls/launchApp';
import { getScreen } from '../phone/selectors';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import type { ServiceProcess } from './ServiceProcess';

const SCREENSHOT_API_LEVEL = 30;

/** Emits `state` whenever a change to the phone or the service changes the `ServiceState`. */
function emitStateChanges(phone: SimulatedPhone, service: ServiceProcess): void {
  let previousJson = JSON.stringify(getServiceState(phone, service));
  const emitIfChanged = () => {
    const json = JSON.stringify(getServiceState(phone, service));
    if (json === previousJson) return;
    previousJson = json;
    service.events.emit('state', JSON.parse(json));
  };
  for (const store of [phone.store, service.files, service.runtime]) store.subscribe(emitIfChanged);
}

/** The app's side of the bridge. As on a phone, events arrive asynchronously. */
export function createInputService(
  phone: SimulatedPhone,
  service: ServiceProcess,
  images: ImageSource,
): InputService {
  const mouseCapture = createMouseCapture(phone);
  emitStateChanges(phone, service);

  function requireService(): void {
    if (service.isRunning) return;
    const error = new Error('The accessibility service is not running');
    throw Object.assign(error, { code: SERVICE_OFF });
  }

  async function runMacro(macro: CompiledMacro, keyMapId: string): Promise<void> {
    requireService();
    service.sendCommand({ command: 'runTestMacro', keyMapId, macro });
  }

  return {
    ...createCatalogueCalls(phone, images),
    getState: async () => getServiceState(phone, service),
    openSettings: async (page) => phone.runOperation(({ state }) => openSettingsPage(state, page)),
    setKeyMaps: async (json) => service.setConfig(JSON.parse(json)),
    setPaused: async (isPaused) => service.setPaused(isPaused),

    async startRecord(durationMs) {
      requireService();
      service.sendCommand({ command: 'startRecording', durationMs });
    },
    stopRecord: async () => service.sendCommand({ command: 'stopRecording' }),

    async showOverlay(layout) {
      requireService();
      service.runtime.setState({ preview: layout });
    },
    hideOverlay: async () => service.runtime.setState({ preview: undefined }),

    runMacro,
    runAction: (action, keyMapId) => runMacro({ actions: [action] }, keyMapId),
    stopMacros: async () => service.sendCommand({ command: 'stopMacros' }),

    readLog: async () => JSON.parse(service.log.readEntries()),
    clearLog: async () => service.log.clear(),
    readJournal: async () => service.readJournal(),
    acknowledgeJournal: async (sequence) => service.acknowledgeJournal(sequence),

    async captureScreenshot(delayMs) {
      requireService();
      if (phone.state.apiLevel < SCREENSHOT_API_LEVEL) {
        throw new Error(`captureScreenshot requires API ${SCREENSHOT_API_LEVEL}`);
      }
      phone.pressNavigationButton('HOME');
      const { clock } = phone;
      await new Promise<void>((resolve) => clock.setTimer(clock.getTimeMs() + delayMs, resolve));
      const { width, height } = getScreen(phone.state);
      const uri = await images.drawScreenshot(phone.state);
      phone.runOperation(({ state }) => openApp(state, PACKAGES.knurl));
      return { uri, width, height };
    },

    async setSideKeyEnabled(isEnabled) {
      if (!isEnabled) phone.setState({ sideKey: 'DISABLED' });
      else if (phone.state.sideKey === 'DISABLED') phone.setState({ sideKey: 'ENABLED' });
    },
    async setMouseCapture(isEnabled) {
      requireService();
      mouseCapture.setEnabled(isEnabled);
    },
    async confirmMouseCapture() {
      requireService();
      mouseCapture.confirm();
    },

    addListener(eventName, listener) {
      let isRemoved = false;
      const handleEvent: typeof listener = (event) =>
        queueMicrotask(() => {
          if (!isRemoved) listener(event);
        });
      service.events.on(eventName, handleEvent);
      return {
        remove() {
          isRemoved = true;
          service.events.off(eventName, handleEvent);
        },
      };
    },
  };
}
