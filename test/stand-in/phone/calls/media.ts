import type { MediaCommand } from '../../../../services/actions/nativeCall';
import { clampToRange } from '../../../../services/common/schema';
import { createFailure, getNextInCycle } from '../../engine/phoneLogic';
import { formatTrackPosition, TRACKS } from '../content';
import type { PhoneState } from '../phoneState';
import { getAppLabel, getCurrentTrack } from '../selectors';
import type { CallOf, PhoneContext } from './context';
import { performLaunchApp } from './launchApp';

const WIND_STEP_MS = 10_000;

function seekTo(state: PhoneState, positionMs: number): string {
  const range = { min: 0, max: getCurrentTrack(state).durationMs };
  state.player.positionMs = clampToRange(Math.round(positionMs), range);
  return `Skipped to ${formatTrackPosition(state.player.positionMs)}`;
}

function skipTrack(state: PhoneState, offset: number): string {
  state.player.trackIndex = (state.player.trackIndex + offset + TRACKS.length) % TRACKS.length;
  state.player.positionMs = 0;
  return `${offset > 0 ? 'Next' : 'Previous'} track, ${getCurrentTrack(state).title}`;
}

function getActivePlayer(state: PhoneState): string {
  return state.playingApp ?? state.player.packageName;
}

export function advancePlayback({ state }: PhoneContext, elapsedMs: number): void {
  if (!state.playingApp) return;
  state.player.positionMs += elapsedMs * state.player.speed;
  if (state.player.positionMs >= getCurrentTrack(state).durationMs) skipTrack(state, 1);
}

export function performMediaCommand(context: PhoneContext, command: MediaCommand): string {
  const { state } = context;
  state.player.packageName = getActivePlayer(state);
  const appLabel = getAppLabel(state, state.player.packageName);
  switch (command) {
    case 'TOGGLE':
      return performMediaCommand(context, state.playingApp ? 'PAUSE' : 'PLAY');
    case 'PLAY':
      state.playingApp = state.player.packageName;
      return `${appLabel} is playing`;
    case 'PAUSE':
      state.playingApp = undefined;
      return `${appLabel} paused`;
    case 'STOP':
      state.playingApp = undefined;
      state.player.positionMs = 0;
      return `${appLabel} stopped`;
    case 'NEXT':
      return skipTrack(state, 1);
    case 'PREVIOUS':
      return skipTrack(state, -1);
    case 'FORWARD':
      return seekTo(state, state.player.positionMs + WIND_STEP_MS);
    case 'REWIND':
      return seekTo(state, state.player.positionMs - WIND_STEP_MS);
  }
}

export function performMediaSession(context: PhoneContext, call: CallOf<'mediaSession'>): string {
  const { state } = context;
  const activePlayer = getActivePlayer(state);
  if ('packageName' in call && call.packageName && call.packageName !== activePlayer) {
    throw createFailure('PLAYER_NOT_RUNNING');
  }
  switch (call.operation) {
    case 'COMMAND':
      return performMediaCommand(context, call.command);
    case 'SEEK_BY':
      return seekTo(state, state.player.positionMs + call.offsetMs);
    case 'SEEK_TO':
      return seekTo(state, call.positionMs);
    case 'SEEK_TO_PERCENT':
      return seekTo(state, (getCurrentTrack(state).durationMs * call.percent) / 100);
    case 'SET_SPEED':
      state.player.speed = getNextInCycle(call.speeds, state.player.speed);
      return `Playback speed ${state.player.speed}×`;
    case 'PAUSE_ALL':
      return performMediaCommand(context, 'PAUSE');
    case 'OPEN_PLAYER':
      return performLaunchApp(context, activePlayer);
  }
}
