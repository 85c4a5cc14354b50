import { useRef, useState } from 'react';

import type { InputServiceEvents, RecordedKeyEvent } from '../services/input/InputService';
import { appendRecording } from '../services/triggers/appendRecording';
import type { TimingNotice } from '../services/triggers/fitTimings';
import { EMPTY_RECORDING, type RecordedPress, recordKeyEdge } from '../services/triggers/recording';
import { useDraftStore } from './useDraft';
import { useInputEvent } from './useInputEvent';
import { useKeyCapture } from './useKeyCapture';
import { useToast } from './useToast';
import { useUpdateTrigger } from './useUpdateTrigger';

export const RECORD_DURATION_MS = 5000;

type UnsupportedInputKind = InputServiceEvents['unsupportedInput']['kind'];

export type TriggerRecorder = ReturnType<typeof useTriggerRecorder>;

/** Appends recorded keys to the draft's trigger as they arrive. */
export function useTriggerRecorder() {
  const draftStore = useDraftStore();
  const updateTrigger = useUpdateTrigger();
  const showToast = useToast();
  // Refs, because several key events can arrive between two renders.
  const recording = useRef(EMPTY_RECORDING);
  const triggerAtStart = useRef(draftStore.getState().trigger);
  const timingNotice = useRef<TimingNotice>(undefined);
  const [hasRecordedKey, setHasRecordedKey] = useState(false);
  const [unsupportedInput, setUnsupportedInput] = useState<UnsupportedInputKind>();
  const [pressHistory, setPressHistory] = useState<readonly RecordedPress[]>([]);

  function handleKeyEvent(event: RecordedKeyEvent) {
    const previousPressCount = recording.current.presses.length;
    recording.current = recordKeyEdge(recording.current, event);
    const newPress = recording.current.presses[previousPressCount];
    if (!newPress) return;

    const { trigger, notice } = appendRecording(triggerAtStart.current, recording.current);
    updateTrigger(() => trigger, triggerAtStart.current);
    timingNotice.current = notice;
    setHasRecordedKey(true);
    setPressHistory((presses) => [...presses, newPress]);
  }

  const { status, startCapture, stopCapture, resetStatus } = useKeyCapture(
    RECORD_DURATION_MS,
    handleKeyEvent,
  );

  useInputEvent('unsupportedInput', ({ kind }) => {
    if (status === 'CAPTURING') setUnsupportedInput(kind);
  });

  useInputEvent('recordEnded', () => {
    if (timingNotice.current) showToast(timingNotice.current);
    timingNotice.current = undefined;
  });

  function startRecording() {
    recording.current = EMPTY_RECORDING;
    triggerAtStart.current = draftStore.getState().trigger;
    timingNotice.current = undefined;
    setHasRecordedKey(false);
    setUnsupportedInput(undefined);
    void startCapture();
  }

  function clearNotices() {
    resetStatus();
    setUnsupportedInput(undefined);
  }

  return {
    status,
    hasRecordedKey,
    unsupportedInput,
    /** The presses of every recording since the editor opened. */
    pressHistory,
    startRecording,
    stopRecording: stopCapture,
    clearNotices,
  };
}
