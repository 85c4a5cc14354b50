import { KEY_DEFINITIONS } from '../../../services/keys/catalogue';
import { buildKey } from '../../support/builders';
import { recordExchange } from './jvmParity';
import { Simulation } from './Simulation';

const EDGES = { '+': 'down', '~': 'repeat', '-': 'up' };
const DEFAULT_TAIL_MS = 10_000;

const keyNamesByCode = new Map(KEY_DEFINITIONS.map((key) => [key.keyCode, key.androidName]));

function parseToken(token) {
  const match = /^([^@]+?)(?:@(\w+))?([+~-])(\d+)$/.exec(token);
  if (!match) throw new Error(`Invalid timeline token: ${token}`);
  const [, keyName, deviceId, edge, timeMs] = match;
  return [
    Number(timeMs),
    (simulation) => simulation.sendKey(buildKey(keyName), EDGES[edge], deviceId),
  ];
}

function summarizeEvents(events) {
  const selectEvents = (name) => events.filter(({ event }) => event === name);
  const formatEvents = (name, getLabel) =>
    selectEvents(name).map((event) => `${getLabel(event)}@${event.t}`);
  return {
    events,
    fired: formatEvents('fired', ({ keyMap }) => keyMap),
    stopped: formatEvents('stopped', ({ keyMap }) => keyMap),
    ended: formatEvents('ended', ({ cause }) => cause),
    ran: formatEvents('ran', ({ action }) => action),
    runTimes: selectEvents('ran').map(({ t }) => t),
    failed: formatEvents('failed', ({ action }) => action),
    failureReasons: selectEvents('failed').map(({ reason }) => reason),
    gaveBack: formatEvents('gaveBack', ({ keyCode }) => keyNamesByCode.get(keyCode)),
    verdicts: selectEvents('verdict').map(({ consumed }) => consumed),
    missReasons: selectEvents('missed').map(({ reason }) => reason),
    calls: selectEvents('call').map(({ t, call }) => ({ t, ...call })),
    sentKeys: selectEvents('call')
      .filter(({ call }) => call.call === 'keyEvent')
      .map(({ t, call }) => `${keyNamesByCode.get(call.keyCode)} ${call.edge}@${t}`),
    gestures: selectEvents('gesture'),
    selectEvents,
  };
}

/**
 * Plays a timeline on a fresh engine, then lets the clock run until `options.endMs`.
 *
 * A timeline is a string, or an array of strings and `[timeMs, (simulation) => …]` steps. In a
 * string, `A+0` is a down at 0 ms, `A~50` an auto-repeat, `A-80` an up, and `A@pad+0` names a device.
 */
export function playTimeline(keyMaps, timeline, options = {}) {
  const events = [];
  const onEvent = (event) => events.push(event);
  const simulation = new Simulation(keyMaps, { ...options, onEvent, onExchange: recordExchange });
  const parts = typeof timeline === 'string' ? [timeline] : timeline;
  const steps = parts.flatMap((part) =>
    typeof part === 'string' ? part.split(' ').map(parseToken) : [part],
  );
  for (const [timeMs, runStep] of steps) {
    simulation.clock.advanceTo(timeMs);
    runStep(simulation);
  }
  simulation.clock.advanceTo(options.endMs ?? simulation.clock.getTimeMs() + DEFAULT_TAIL_MS);
  return {
    ...summarizeEvents(events),
    status: simulation.status,
    pendingTimerCount: simulation.clock.pendingTimerCount,
  };
}

export function setFactsAt(timeMs, facts) {
  return [timeMs, (simulation) => simulation.setFacts(facts)];
}

export function setKeyMapsAt(timeMs, keyMaps) {
  return [timeMs, (simulation) => simulation.setKeyMaps(keyMaps)];
}

export function sendCommandAt(timeMs, command, fields?) {
  return [timeMs, (simulation) => simulation.sendCommand(command, fields)];
}

export function pauseAt(timeMs) {
  return sendCommandAt(timeMs, 'setPause', { pause: { isStartedByAction: false } });
}
