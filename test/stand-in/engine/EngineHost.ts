import type { DeviceCall } from '../../../services/actions/nativeCall';
import type { RecordedKeyEvent } from '../../../services/input/InputService';
import type { LogEntry } from '../../../services/model/logEntry';
import type { CancelTimer, Clock } from './clock';
import { kotlinFacade } from './kotlinFacade';
import type {
  EngineCommand,
  EngineEffect,
  EngineStatus,
  HostCommand,
  KeyInput,
  PhoneFacts,
  TimedCommand,
  TouchStroke,
  WallTime,
} from './protocol';

/** The phone and the listener behind the engine. A port may call `sendCommand`, which is queued. */
export interface EnginePorts {
  /** Returns the failure reason, or `undefined` on success. */
  performCall(call: DeviceCall): string | undefined;
  /** Returns the failure reason. On success, `onEnded` must be called when the gesture ends. */
  dispatchGesture(
    strokes: TouchStroke[],
    onEnded: (wasCancelled: boolean) => void,
  ): string | undefined;
  onLogEntry?(entry: LogEntry, actionLabel?: string): void;
  onStatusChanged?(status: EngineStatus): void;
  onKeyMapEnabledChanged?(keyMapId: string, enabled: boolean): void;
  onKeyRecorded?(event: Omit<RecordedKeyEvent, 'deviceName'>): void;
  /** Sees each serialized command and its effects, so that a test can repeat them on the JVM. */
  onExchange?(commandJson: string, effectsJson: string): void;
}

/** Runs the JavaScript build of the Kotlin engine, from one service start to its stop. */
export class EngineHost {
  private readonly driver = new kotlinFacade.JsEngineDriver();
  private readonly queuedCommands: (EngineCommand | HostCommand)[] = [];
  private isDispatching = false;
  private cancelWakeUp?: CancelTimer;
  private lastVerdict = false;

  constructor(
    private readonly clock: Clock,
    private readonly ports: EnginePorts,
    facts: PhoneFacts,
    wallTime: WallTime,
  ) {
    this.enqueueCommand({ command: 'start', facts, wallTime });
  }

  sendCommand(command: EngineCommand): void {
    this.enqueueCommand(command);
  }

  /** Returns whether the event is consumed. All that it caused has been performed by then. */
  sendKey(input: KeyInput): boolean {
    if (this.isDispatching) throw new Error('sendKey must not be called from an engine port');
    this.enqueueCommand({ command: 'key', ...input });
    return this.lastVerdict;
  }

  private enqueueCommand(command: EngineCommand | HostCommand): void {
    this.queuedCommands.push(command);
    if (this.isDispatching) return;
    this.isDispatching = true;
    try {
      for (let next = this.queuedCommands.shift(); next; next = this.queuedCommands.shift()) {
        this.dispatchCommand({ ...next, t: this.clock.getTimeMs() });
      }
    } finally {
      this.isDispatching = false;
    }
  }

  private dispatchCommand(command: TimedCommand): void {
    const commandJson = JSON.stringify(command);
    const effectsJson = this.driver.handleCommand(commandJson);
    this.ports.onExchange?.(commandJson, effectsJson);
    for (const effect of JSON.parse(effectsJson) as EngineEffect[]) this.applyEffect(effect);
  }

  private applyEffect(effect: EngineEffect): void {
    switch (effect.effect) {
      case 'verdict':
        this.lastVerdict = effect.consumed;
        return;
      case 'setWakeUp':
        return this.setWakeUp(effect.atMs);
      case 'performCall': {
        const failureReason = this.ports.performCall(effect.call);
        return this.enqueueCommand({
          command: 'result',
          requestId: effect.requestId,
          failureReason,
        });
      }
      case 'dispatchGesture': {
        const { requestId, strokes } = effect;
        const failureReason = this.ports.dispatchGesture(strokes, (wasCancelled) =>
          this.enqueueCommand({ command: 'gestureEnded', requestId, wasCancelled }),
        );
        return this.enqueueCommand({ command: 'result', requestId, failureReason });
      }
      case 'log':
        return this.ports.onLogEntry?.(effect.entry, effect.actionLabel);
      case 'status':
        return this.ports.onStatusChanged?.(effect.status);
      case 'keyMapEnabled':
        return this.ports.onKeyMapEnabledChanged?.(effect.keyMapId, effect.enabled);
      case 'keyRecorded':
        return this.ports.onKeyRecorded?.(effect.event);
    }
  }

  private setWakeUp(atMs: number | undefined): void {
    this.cancelWakeUp?.();
    if (atMs === undefined) return;
    this.cancelWakeUp = this.clock.setTimer(atMs, () => this.enqueueCommand({ command: 'wakeUp' }));
  }
}
