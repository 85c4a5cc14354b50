import { useRef, useState } from 'react';

import type { InputServiceEvents, RecordedKeyEvent } from '../services/input/InputService';
import { appendKeys } from '../services/triggers/editTrigger';
import {
  EMPTY_RECORDING,
  interpretRecording,
  type RecordedPress,
  recordKeyEdge,
} from '../services/triggers/recording';
import { useDraftStore } from './useDraft';
import { useInputEvent } from './useInputEvent';
import { useKeyCapture } from './useKeyCapture';
import { useUpdateTrigger } from './useUpdateTrigger';

export const RECORD_DURATION_MS = 5000;

type UnsupportedInputKind = InputServiceEvents['unsupportedInput']['kind'];

export type TriggerRecorder = ReturnType<typeof useTriggerRecorder>;

/** Appends recorded keys to the draft's trigger as they arrive. */
export function useTriggerRecorder() {
  const draftStore = useDraftStore();
  const updateTrigger = useUpdateTrigger();
  // Refs, because several key events can arrive between two renders.
  const recording = useRef(EMPTY_RECORDING);
  const triggerAtStart = useRef(draftStore.getState().trigger);
  const [hasRecordedKey, setHasRecordedKey] = useState(false);
  const [unsupportedInput, setUnsupportedInput] = useState<UnsupportedInputKind>();
  const [pressHistory, setPressHistory] = useState<readonly RecordedPress[]>([]);

  function handleKeyEvent(event: RecordedKeyEvent) {
    const previousPressCount = recording.current.presses.length;
    recording.current = recordKeyEdge(recording.current, event);
    const newPress = recording.current.presses[previousPressCount];
    if (!newPress) return;

    updateTrigger(() => appendKeys(triggerAtStart.current, interpretRecording(recording.current)));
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

  function startRecording() {
    recording.current = EMPTY_RECORDING;
    triggerAtStart.current = draftStore.getState().trigger;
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
