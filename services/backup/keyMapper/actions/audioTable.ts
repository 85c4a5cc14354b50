import type { MediaCommand, SwitchMode } from '../../../actions/nativeCall';
import type { ActionConverter } from '../conversion';
import { hasFlag, translateValue } from '../sourceValues';
import { mapTo, type ConverterTable } from './converters';

const SHOW_SLIDER_FLAG = 1;
const STEP_SECONDS = 30;

const STREAMS = {
  option_stream_music: 'MEDIA',
  option_stream_ring: 'RING',
  option_stream_alarm: 'ALARM',
  option_stream_notification: 'NOTIFICATION',
  option_stream_system: 'SYSTEM',
  option_stream_voice_call: 'CALL',
  option_stream_dtmf: 'SYSTEM',
  option_stream_accessibility: 'ACCESSIBILITY',
};
const RINGER_MODES = {
  option_ringer_mode_normal: 'NORMAL',
  option_ringer_mode_vibrate: 'VIBRATE',
  option_ringer_mode_silent: 'SILENT',
};
const DND_FILTERS = {
  do_not_disturb_priority: 'PRIORITY',
  do_not_disturb_alarms: 'ALARMS',
  do_not_disturb_none: 'NONE',
};

function mapPlayerCommand(command: MediaCommand): ActionConverter {
  return ({ extras }) => ({
    type: 'MEDIA_APP_COMMAND',
    params: { command, packageName: extras.get('extra_package_name') },
  });
}

function mapMediaStep(seconds: number): ActionConverter {
  return ({ extras }) => ({
    type: 'MEDIA_SEEK_BY',
    params: { seconds, packageName: extras.get('extra_package_name') },
    change: `A media step now skips ${STEP_SECONDS} seconds.`,
  });
}

function mapVolumeStep(type: 'VOLUME_UP' | 'VOLUME_DOWN'): ActionConverter {
  return (source) => {
    const stream = source.extras.get('extra_stream_type');
    return {
      type,
      params: {
        stream: translateValue(STREAMS, stream),
        showUi: hasFlag(source, SHOW_SLIDER_FLAG),
      },
      difference:
        stream === 'option_stream_dtmf'
          ? 'It changed the dial pad volume. It now changes the system volume.'
          : undefined,
    };
  };
}

function mapDoNotDisturb(mode: SwitchMode): ActionConverter {
  return ({ extras }) => ({
    type: 'DND',
    params: { mode, filter: translateValue(DND_FILTERS, extras.get('extra_do_not_disturb_mode')) },
  });
}

export const AUDIO_CONVERTERS: ConverterTable = {
  play_media: mapTo('MEDIA_PLAY'),
  pause_media: mapTo('MEDIA_PAUSE'),
  play_pause_media: mapTo('MEDIA_PLAY_PAUSE'),
  stop_media: mapTo('MEDIA_STOP'),
  next_track: mapTo('MEDIA_NEXT'),
  previous_track: mapTo('MEDIA_PREVIOUS'),
  fast_forward: mapTo('MEDIA_WIND', { direction: 'FORWARD' }),
  rewind: mapTo('MEDIA_WIND', { direction: 'REWIND' }),
  play_media_package: mapPlayerCommand('PLAY'),
  pause_media_package: mapPlayerCommand('PAUSE'),
  play_pause_media_package: mapPlayerCommand('TOGGLE'),
  stop_media_package: mapPlayerCommand('STOP'),
  next_track_package: mapPlayerCommand('NEXT'),
  previous_track_package: mapPlayerCommand('PREVIOUS'),
  fast_forward_package: mapPlayerCommand('FORWARD'),
  rewind_package: mapPlayerCommand('REWIND'),
  step_forward: mapMediaStep(STEP_SECONDS),
  step_backward: mapMediaStep(-STEP_SECONDS),
  step_forward_package: mapMediaStep(STEP_SECONDS),
  step_backward_package: mapMediaStep(-STEP_SECONDS),

  volume_up: mapVolumeStep('VOLUME_UP'),
  volume_down: mapVolumeStep('VOLUME_DOWN'),
  volume_increase_stream: mapVolumeStep('VOLUME_UP'),
  volume_decrease_stream: mapVolumeStep('VOLUME_DOWN'),
  volume_mute: mapTo('VOLUME_MUTE', { mode: 'ON' }),
  volume_unmute: mapTo('VOLUME_MUTE', { mode: 'OFF' }),
  volume_toggle_mute: mapTo('VOLUME_MUTE', { mode: 'TOGGLE' }),
  volume_show_dialog: mapTo('VOLUME_SLIDER'),
  mute_microphone: mapTo('MIC_MUTE', { mode: 'ON' }),
  unmute_microphone: mapTo('MIC_MUTE', { mode: 'OFF' }),
  toggle_mute_microphone: mapTo('MIC_MUTE', { mode: 'TOGGLE' }),

  ringer_mode_change: ({ extras }) => ({
    type: 'RINGER_MODE',
    params: { modes: [translateValue(RINGER_MODES, extras.get('extra_ringer_mode'))] },
  }),
  ringer_mode_cycle: mapTo('RINGER_MODE', { modes: ['NORMAL', 'VIBRATE', 'SILENT'] }),
  ringer_mode_cycle_vibrate_ring: mapTo('RINGER_MODE', { modes: ['NORMAL', 'VIBRATE'] }),
  toggle_do_not_disturb_mode: mapDoNotDisturb('TOGGLE'),
  set_do_not_disturb_mode: mapDoNotDisturb('ON'),
  disable_do_not_disturb_mode: mapDoNotDisturb('OFF'),
};
