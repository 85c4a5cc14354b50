import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { DEVICES } from '../../../test/stand-in/phone/devices';
import { createKey } from '../../../test/stand-in/phone/keys';
import { DeviceCard } from './DeviceCard';
import styles from './Devices.module.css';
import { KeyButton } from './KeyButton';

const EAR_CUPS = [
  { MEDIA_PREVIOUS: SkipBack, VOICE_ASSIST: Mic },
  { MEDIA_NEXT: SkipForward, HEADSETHOOK: Play },
];

export function Headset() {
  return (
    <DeviceCard title="Headset" device={DEVICES.headset}>
      <div className={styles.headset}>
        {EAR_CUPS.map((iconsByKey, index) => (
          <div key={index}>
            {Object.entries(iconsByKey).map(([androidName, Icon]) => (
              <KeyButton
                key={androidName}
                physicalKey={createKey(androidName, { deviceId: DEVICES.headset.id })}
                className={styles.cap}
              >
                <Icon size={13} />
              </KeyButton>
            ))}
          </div>
        ))}
      </div>
    </DeviceCard>
  );
}
