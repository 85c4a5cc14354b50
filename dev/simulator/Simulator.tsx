import './page.css';

import { ServicesProvider } from '../../contexts/ServicesContext';
import type { Services } from '../../services/Services';
import { useComputerKeyboard } from './inputs/useComputerKeyboard';
import { Panel } from './panel/Panel';
import { PhoneFrame } from './phone/PhoneFrame';
import { ThemeVariables } from './ThemeVariables';

export function Simulator({ services }: { services: Services }) {
  useComputerKeyboard();
  return (
    <ServicesProvider services={services}>
      <ThemeVariables />
      <div className="simulator">
        <PhoneFrame />
        <Panel />
      </div>
    </ServicesProvider>
  );
}
