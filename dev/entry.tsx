import { registerRootComponent } from 'expo';

import { Simulator } from './simulator/Simulator';
import { services } from './services';

registerRootComponent(() => <Simulator services={services} />);
