import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { useDraft } from '../../hooks/useDraft';
import type { TriggerRecorder } from '../../hooks/useTriggerRecorder';
import { useUpdateTrigger } from '../../hooks/useUpdateTrigger';
import { createTriggerKey } from '../../services/model/factories';
import { LIMITS } from '../../services/model/limits';
import type { KeyIdentity } from '../../services/model/trigger';
import { appendKeys, isTriggerFull } from '../../services/triggers/editTrigger';
import { Banner, Button, Deferred, useContentStyle } from '../ui';
import { AddKeyButtons } from './AddKeyButtons';
import { RecordingNotices } from './RecordingNotices';
import { RecordingPanel } from './RecordingPanel';
import { TriggerKeyList } from './TriggerKeyList';
import { TriggerOptions } from './TriggerOptions';
import { TriggerWarnings } from './TriggerWarnings';

export function TriggerTab({ recorder }: { recorder: TriggerRecorder }) {
  const contentStyle = useContentStyle();
  const isFull = useDraft(({ trigger }) => isTriggerFull(trigger));
  const updateTrigger = useUpdateTrigger();
  const scrollRef = useRef<ScrollView>(null);
  const isRecording = recorder.status === 'CAPTURING';

  function handleRecord() {
    // The countdown replaces the keys at the top.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    recorder.startRecording();
  }

  function handleAdd(identity: KeyIdentity) {
    const keys = [createTriggerKey(identity)];
    updateTrigger((trigger) => appendKeys(trigger, { keys, mode: 'UNDEFINED' }));
    recorder.clearNotices();
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
    >
      {isRecording ? (
        <RecordingPanel hasRecordedKey={recorder.hasRecordedKey} />
      ) : (
        <>
          <TriggerKeyList pressHistory={recorder.pressHistory} />
          <TriggerWarnings />
        </>
      )}
      {isFull && (
        <Banner
          tone="neutral"
          message={`A trigger holds at most ${LIMITS.keysPerTrigger} keys or presses.`}
        />
      )}
      {/* Record and Stop are one element, so that it keeps the focus. */}
      <Button
        icon={isRecording ? 'square' : 'circle-dot'}
        label={isRecording ? 'Stop' : 'Record'}
        isDisabled={isFull && !isRecording}
        onPress={isRecording ? recorder.stopRecording : handleRecord}
      />
      <RecordingNotices recorder={recorder} />
      {!isRecording && !isFull && <AddKeyButtons onAdd={handleAdd} />}
      <Deferred>{!isRecording && <TriggerOptions />}</Deferred>
    </ScrollView>
  );
}
