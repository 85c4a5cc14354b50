import { capitalizeFirstLetter } from '../../../../services/common/format';
import {
  describeRingerMode,
  getNextInCycle,
  getNextVolumeIndex,
  stepVolumeIndex,
} from '../../engine/phoneLogic';
import { MAX_VOLUME, type PhoneState, type VolumeStream } from '../phoneState';
import { getStreamVolume } from '../selectors';
import {
  applySwitchMode,
  type CallOf,
  describeSwitch,
  formatConstant,
  type PhoneContext,
} from './context';

/** Android's own choice of the stream that the volume keys control. */
function getActiveStream({ isInCall, isRinging }: PhoneState): VolumeStream {
  if (isInCall) return 'CALL';
  return isRinging ? 'RING' : 'MEDIA';
}

function setMuted(state: PhoneState, stream: VolumeStream, isMuted: boolean): void {
  const otherStreams = state.mutedStreams.filter((mutedStream) => mutedStream !== stream);
  state.mutedStreams = isMuted ? [...otherStreams, stream] : otherStreams;
}

export function performVolume({ state, effects }: PhoneContext, call: CallOf<'volume'>): string {
  const stream = call.stream === 'ACTIVE' ? getActiveStream(state) : call.stream;
  const volume = getStreamVolume(state, stream);
  if (call.operation === 'MUTE') {
    setMuted(state, stream, applySwitchMode(call.mode, volume.isMuted));
  } else if (call.operation !== 'SHOW_SLIDER') {
    setMuted(state, stream, false);
    state.volumes[stream] =
      call.operation === 'STEP'
        ? stepVolumeIndex(volume, call.steps)
        : getNextVolumeIndex(volume, call.percents);
  }
  if (call.operation !== 'STEP' || call.showUi) effects.showVolumePanel(stream);

  const { index, isMuted } = getStreamVolume(state, stream);
  const level = isMuted ? 'muted' : `${index} of ${MAX_VOLUME}`;
  return `${capitalizeFirstLetter(formatConstant(stream))} volume ${level}`;
}

export function performRinger({ state }: PhoneContext, call: CallOf<'ringer'>): string {
  state.ringerMode = getNextInCycle(call.modes, state.ringerMode);
  return describeRingerMode(state.ringerMode);
}

export function performMicMute({ state }: PhoneContext, call: CallOf<'micMute'>): string {
  state.isMicrophoneMuted = applySwitchMode(call.mode, state.isMicrophoneMuted);
  return state.isMicrophoneMuted ? 'Microphone muted' : 'Microphone on';
}

export function performDnd({ state }: PhoneContext, call: CallOf<'dnd'>): string {
  state.isDndOn = applySwitchMode(call.mode, state.isDndOn);
  return describeSwitch('Do Not Disturb', state.isDndOn);
}
