import './page.css';

import { ServicesProvider } from '../../contexts/ServicesContext';
import type { Services } from '../../services/Services';
import { isLandscape } from '../../test/stand-in/phone/selectors';
import { useComputerKeyboard } from './inputs/useComputerKeyboard';
import { Panel } from './panel/Panel';
import { PhoneFrame } from './phone/PhoneFrame';
import { usePhoneState } from './standIn';
import { ThemeVariables } from './ThemeVariables';

export function Simulator({ services }: { services: Services }) {
  useComputerKeyboard();
  const isPhoneLandscape = usePhoneState(isLandscape);
  return (
    <ServicesProvider services={services}>
      <ThemeVariables />
      <div className="simulator" data-landscape={isPhoneLandscape}>
        <PhoneFrame />
        <Panel />
      </div>
    </ServicesProvider>
  );
}
