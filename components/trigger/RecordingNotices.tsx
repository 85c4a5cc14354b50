import { openInputSetup } from '../../hooks/navigation';
import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { TriggerRecorder } from '../../hooks/useTriggerRecorder';
import type { InputSetupTopic } from '../../services/problems/problem';
import { UNSUPPORTED_INPUT_MESSAGES } from '../../services/triggers/unsupportedInput';
import { Banner, ListCard, ListRow } from '../ui';

const SERVICE_OFF_MESSAGE = 'Turn on the service to record keys';
const NO_KEY_TITLE = 'No key arrived';

const SETUP_ROWS = [
  {
    topic: 'side-key',
    icon: 'smartphone',
    title: 'Side key',
    subtitle: 'Android sends it to the assistant app',
  },
  {
    topic: 'keyboard',
    icon: 'gamepad-2',
    title: 'D-pad',
    subtitle: "Many D-pads need Knurl's keyboard",
  },
  {
    topic: 'headset',
    icon: 'headphones',
    title: 'Headset',
    subtitle: 'A music app may get the press first',
  },
  { topic: 'mouse', icon: 'mouse', title: 'Mouse', subtitle: 'Most buttons need mouse capture' },
] as const;

function NoKeyHelp({ onOpenSetup }: { onOpenSetup(topic: InputSetupTopic): void }) {
  return (
    <>
      <Banner
        tone="warning"
        title={NO_KEY_TITLE}
        message="If you pressed one, it may need setting up first."
      />
      <ListCard>
        {SETUP_ROWS.map(({ topic, ...rowProps }) => (
          <ListRow key={topic} {...rowProps} hasChevron onPress={() => onOpenSetup(topic)} />
        ))}
      </ListCard>
    </>
  );
}

function getAnnouncement({ status, unsupportedInput, hasRecordedKey }: TriggerRecorder) {
  if (status === 'SERVICE_OFF') return SERVICE_OFF_MESSAGE;
  if (unsupportedInput) return UNSUPPORTED_INPUT_MESSAGES[unsupportedInput];
  if (status === 'ENDED') return hasRecordedKey ? 'Recording ended' : NO_KEY_TITLE;
  return undefined;
}

/** Says why a recording did not start, or why an input was not recorded. */
export function RecordingNotices({ recorder }: { recorder: TriggerRecorder }) {
  const { status, unsupportedInput, hasRecordedKey } = recorder;
  const requestAccess = useAccessRequest();
  useAnnouncement(getAnnouncement(recorder));

  // The notice is out of date once the user returns from the set-up.
  function handleOpenSetup(topic: InputSetupTopic) {
    recorder.clearNotices();
    openInputSetup(topic);
  }

  if (status === 'SERVICE_OFF') {
    const action = { label: 'Settings', onPress: () => requestAccess('ACCESSIBILITY') };
    return <Banner tone="warning" title={SERVICE_OFF_MESSAGE} action={action} />;
  }
  if (unsupportedInput) {
    const setupAction = { label: 'Set up', onPress: () => openInputSetup('keyboard') };
    return (
      <Banner
        tone="warning"
        title={UNSUPPORTED_INPUT_MESSAGES[unsupportedInput]}
        action={unsupportedInput === 'HAT_DPAD' ? setupAction : undefined}
      />
    );
  }
  return status === 'ENDED' && !hasRecordedKey ? <NoKeyHelp onOpenSetup={handleOpenSetup} /> : null;
}
