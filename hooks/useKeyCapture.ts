import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { isServiceOffError, type RecordedKeyEvent } from '../services/input/InputService';
import { useInputEvent } from './useInputEvent';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** SERVICE_OFF: the last start was refused, and the service has not run since. */
type CaptureStatus = 'IDLE' | 'CAPTURING' | 'ENDED' | 'SERVICE_OFF';

/** Receives key events from the service for `durationMs`. Leaving the screen ends the capture. */
export function useKeyCapture(durationMs: number, onKey: (event: RecordedKeyEvent) => void) {
  const { input } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const [status, setStatus] = useState<CaptureStatus>('IDLE');

  function replaceStatus(expected: CaptureStatus, next: CaptureStatus) {
    setStatus((current) => (current === expected ? next : current));
  }

  useInputEvent('key', (event) => {
    if (status === 'CAPTURING') onKey(event);
  });
  useInputEvent('recordEnded', () => replaceStatus('CAPTURING', 'ENDED'));
  useInputEvent('state', ({ accessibility }) => {
    if (accessibility === 'RUNNING') replaceStatus('SERVICE_OFF', 'IDLE');
    else replaceStatus('CAPTURING', 'SERVICE_OFF');
  });

  const stopCapture = useCallback(() => void input.stopRecord(), [input]);
  useEffect(() => navigation.addListener('blur', stopCapture), [navigation, stopCapture]);
  useEffect(() => stopCapture, [stopCapture]);

  async function startCapture() {
    setStatus('CAPTURING');
    try {
      await input.startRecord(durationMs);
    } catch (error) {
      const isServiceOff = isServiceOffError(error);
      setStatus(isServiceOff ? 'SERVICE_OFF' : 'IDLE');
      if (!isServiceOff) showToast({ title: "Couldn't start recording", message: String(error) });
    }
  }

  return { status, startCapture, stopCapture, resetStatus: () => setStatus('IDLE') };
}
