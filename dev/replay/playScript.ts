import { compileEngineConfig } from '../../services/input/compile';
import type { AppData } from '../../services/model/appData';
import type { LogEntry } from '../../services/model/logEntry';
import { FakeClock } from '../../test/stand-in/engine/clock';
import type { KeyInput } from '../../test/stand-in/engine/protocol';
import { PACKAGES } from '../../test/stand-in/phone/apps';
import { isAutoRepeated } from '../../test/stand-in/phone/defaultKeyEffect';
import { createExternalDevice } from '../../test/stand-in/phone/devices';
import { isAppInstalled } from '../../test/stand-in/phone/selectors';
import { SimulatedPhone } from '../../test/stand-in/phone/SimulatedPhone';
import { FIXED_WALL_TIME } from '../../test/stand-in/phone/wallClock';
import { ServiceProcess } from '../../test/stand-in/service/ServiceProcess';
import type { FactChanges } from './parseFacts';
import type { Instruction, ScriptStep } from './parseScript';
import { REPLAY_CONTEXT, REPLAY_PHONE_STATE } from './replayPhone';

type ReplayEvent = LogEntry | ({ t: number; event: 'verdict'; consumed: boolean } & KeyInput);

class ScriptPlayer {
  private readonly clock = new FakeClock();
  private readonly phone = new SimulatedPhone(this.clock, REPLAY_PHONE_STATE, FIXED_WALL_TIME);
  private readonly service = new ServiceProcess(this.phone);
  private config;

  constructor(
    data: AppData,
    private readonly onEvent: (event: ReplayEvent) => void,
  ) {
    this.config = compileEngineConfig(data, REPLAY_CONTEXT);
    this.service.setConfig(this.config);
    this.service.events.on('log', ({ entries }) => entries.forEach((entry) => onEvent(entry)));
  }

  playSteps(steps: ScriptStep[]): void {
    for (const step of steps) {
      this.clock.advanceTo(step.timeMs);
      if (step.type === 'end') return;
      this.applyInstruction(step);
    }
  }

  private applyInstruction(instruction: Exclude<Instruction, { type: 'end' }>): void {
    const { phone, service } = this;
    switch (instruction.type) {
      case 'key':
        return this.sendKey(instruction.input);
      case 'button':
        return service.sendCommand({
          command: 'button',
          edge: instruction.edge,
          buttonId: instruction.buttonId,
        });
      case 'swipe':
        return service.sendCommand({ command: 'swipe', direction: instruction.direction });
      case 'setFacts':
        return this.setFacts(instruction.changes);
      case 'setConnected':
        return phone.setDeviceConnected(
          createExternalDevice(instruction.deviceId),
          instruction.isConnected,
        );
      case 'setEnabled':
        return this.setEnabled(instruction.keyMapId, instruction.isEnabled);
      case 'setServiceRunning':
        return phone.setState({ service: instruction.isRunning ? 'RUNNING' : 'STOPPED' });
      case 'setPaused':
        return service.setPaused(instruction.isPaused);
    }
  }

  /** A script lists the events that reached the service, so none is filtered as `Hardware` does. */
  private sendKey(input: KeyInput): void {
    const { edge, keyCode, scanCode, deviceId } = input;
    if (edge === 'down') this.phone.setDeviceConnected(createExternalDevice(deviceId), true);
    const consumed = this.service.sendKey(input);
    this.onEvent({
      t: this.clock.getTimeMs(),
      event: 'verdict',
      keyCode,
      edge,
      consumed,
      scanCode,
      deviceId,
    });
    const hasEffect = edge === 'down' || (edge === 'repeat' && isAutoRepeated(keyCode));
    if (hasEffect && !consumed) this.phone.passKey(input);
  }

  private setFacts({ time, weekday, ...changes }: FactChanges): void {
    this.phone.setLocalTime({ time, weekday });
    this.phone.runOperation(({ state }) => {
      Object.assign(state, changes);
      if (changes.foregroundApp) state.systemPanel = undefined;
      // An app that a script opens or plays is evidently installed.
      for (const packageName of [changes.foregroundApp, changes.playingApp]) {
        if (!packageName || packageName === PACKAGES.home || isAppInstalled(state, packageName))
          continue;
        state.installedApps.push({ packageName, label: packageName });
      }
    });
  }

  /** As the app does, first takes over the switches that macros have changed. */
  private setEnabled(keyMapId: string, isEnabled: boolean): void {
    const journal = this.service.readJournal();
    const enabledById = new Map(journal.map((entry) => [entry.keyMapId, entry.enabled]));
    enabledById.set(keyMapId, isEnabled);
    const keyMaps = this.config.keyMaps.map((keyMap) => ({
      ...keyMap,
      enabled: enabledById.get(keyMap.id) ?? keyMap.enabled,
    }));
    this.config = { ...this.config, keyMaps };
    this.service.acknowledgeJournal(journal.at(-1)?.sequence ?? 0);
    this.service.setConfig(this.config);
  }
}

/** Plays `steps` through the engine on a fake clock, up to the first `end` or else the last step. */
export function playScript(
  data: AppData,
  steps: ScriptStep[],
  onEvent: (event: ReplayEvent) => void,
): void {
  new ScriptPlayer(data, onEvent).playSteps(steps);
}
