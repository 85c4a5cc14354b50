import mitt from 'mitt';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { CompiledLayout, EngineConfig } from '../../../services/input/engineConfig';
import type { InputServiceEvents, JournalEntry } from '../../../services/input/InputService';
import { getKeyName } from '../../../services/keys/catalogue';
import type { LogEntry } from '../../../services/model/logEntry';
import { EngineHost, type EnginePorts } from '../engine/EngineHost';
import { kotlinFacade } from '../engine/kotlinFacade';
import type { EngineCommand, EngineStatus, KeyInput, Pause } from '../engine/protocol';
import type { PhoneState } from '../phone/phoneState';
import { getPhoneFacts, isDeviceConnected } from '../phone/selectors';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { createTaskPoster } from './createTaskPoster';

/** What the Kotlin module keeps in its own files, so that the service starts with no JavaScript. */
export type ServiceFiles = {
  config?: EngineConfig;
  pause?: Pause;
  hiddenLayoutIds?: string[];
  journalJson?: string;
};

/** Empty while the service is not running. */
export type RuntimeState = { status?: EngineStatus; preview?: CompiledLayout };

/** The accessibility service: it runs an engine while the phone has it switched on. */
export class ServiceProcess {
  readonly files: StoreApi<ServiceFiles>;
  readonly runtime = createStore<RuntimeState>(() => ({}));
  readonly events = mitt<InputServiceEvents>();
  readonly log = new kotlinFacade.JsBoundedLog();
  private readonly journal;
  private readonly failureToasts;
  private engine?: EngineHost;

  constructor(
    private readonly phone: SimulatedPhone,
    files: ServiceFiles = {},
  ) {
    this.files = createStore(() => files);
    this.journal = new kotlinFacade.JsJournal(files.journalJson);
    this.failureToasts = new kotlinFacade.JsFailureToasts(createTaskPoster(phone.clock), (text) =>
      phone.effects.showToast(text),
    );
    phone.store.subscribe((state, previousState) => this.handlePhoneChange(state, previousState));
    if (phone.state.service === 'RUNNING') this.startEngine();
  }

  get isRunning(): boolean {
    return this.engine !== undefined;
  }

  /** Does nothing while the service is not running. */
  sendCommand(command: EngineCommand): void {
    this.engine?.sendCommand(command);
  }

  /** Returns whether the event is consumed. */
  sendKey(input: KeyInput): boolean {
    return this.engine?.sendKey(input) ?? false;
  }

  setConfig(config: EngineConfig): void {
    this.sendCommand({ command: 'setConfig', config, enabledOverrides: this.readJournal() });
    this.files.setState({ config });
  }

  setPaused(isPaused: boolean): void {
    const pause = isPaused ? { isStartedByAction: false } : undefined;
    this.files.setState({ pause });
    this.sendCommand({ command: 'setPause', pause });
  }

  readJournal(): JournalEntry[] {
    return JSON.parse(this.journal.readEntries());
  }

  acknowledgeJournal(sequence: number): void {
    this.journal.acknowledgeEntries(sequence);
    this.files.setState({ journalJson: this.journal.serialize() });
  }

  private startEngine(): void {
    const { phone } = this;
    const { config, pause, hiddenLayoutIds = [] } = this.files.getState();
    const facts = getPhoneFacts(phone.state);
    this.engine = new EngineHost(phone.clock, this.createPorts(), facts, phone.getWallTime());
    if (config) this.setConfig(config);
    this.sendCommand({ command: 'setPause', pause });
    this.sendCommand({ command: 'setHiddenLayouts', layoutIds: hiddenLayoutIds });
  }

  private stopEngine(): void {
    const { engine } = this;
    const wasRecording = this.runtime.getState().status?.isRecording;
    this.engine = undefined;
    engine?.sendCommand({ command: 'stop' });
    this.runtime.setState({}, true);
    if (wasRecording) this.events.emit('recordEnded', {});
  }

  private handlePhoneChange(state: PhoneState, previousState: PhoneState): void {
    const shouldRun = state.service === 'RUNNING';
    if (shouldRun !== this.isRunning) return shouldRun ? this.startEngine() : this.stopEngine();

    if (state.clockShiftMs !== previousState.clockShiftMs) {
      this.sendCommand({ command: 'setWallTime', wallTime: this.phone.getWallTime() });
    }
    const facts = getPhoneFacts(state);
    if (JSON.stringify(facts) !== JSON.stringify(getPhoneFacts(previousState))) {
      this.sendCommand({ command: 'setPhoneState', facts });
    }
    for (const { id } of previousState.inputDevices) {
      if (!isDeviceConnected(state, id)) this.sendCommand({ command: 'disconnect', deviceId: id });
    }
  }

  private createPorts(): EnginePorts {
    return {
      performCall: (call) => this.phone.performCall(call),
      dispatchGesture: (strokes, onEnded) => this.phone.dispatchGesture(strokes, onEnded),
      onLogEntry: (entry, actionLabel) => this.handleLogEntry(entry, actionLabel),
      onStatusChanged: (status) => this.handleStatus(status),
      onKeyMapEnabledChanged: (keyMapId, enabled) => {
        this.journal.addEntry(keyMapId, enabled);
        this.files.setState({ journalJson: this.journal.serialize() });
        this.events.emit('journalChanged', {});
      },
      onKeyRecorded: (event) => {
        const device = this.phone.state.inputDevices.find(({ id }) => id === event.deviceId);
        this.events.emit('key', { ...event, deviceName: device?.name ?? event.deviceId });
      },
    };
  }

  private handleStatus(status: EngineStatus): void {
    // A stopping engine clears its pause and hidden layouts, which must outlive it.
    if (!this.isRunning) return;
    const wasRecording = this.runtime.getState().status?.isRecording;
    this.files.setState({ pause: status.pause, hiddenLayoutIds: status.hiddenLayoutIds });
    this.runtime.setState({ status });
    if (wasRecording && !status.isRecording) this.events.emit('recordEnded', {});
  }

  private handleLogEntry(entry: LogEntry, actionLabel = ''): void {
    const { effects } = this.phone;
    this.log.addEntry(JSON.stringify(entry));
    this.events.emit('log', { entries: [entry] });
    if (entry.event === 'failed') {
      const text = kotlinFacade.formatFailureToast(actionLabel, entry.reason);
      this.failureToasts.reportFailure(actionLabel, entry.reason);
      effects.addFeedItem('FAILURE', text);
      this.events.emit('actionFailed', { actionId: entry.action, reason: entry.reason });
    } else if (entry.event === 'giveBackFailed') {
      this.failureToasts.reportGiveBackFailure(entry.reason);
      const keyName = getKeyName(entry.keyCode, entry.scanCode);
      effects.addFeedItem('FAILURE', `${keyName} couldn't be given back. ${entry.reason}`);
    }
  }
}
