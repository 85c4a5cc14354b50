import { registerRootComponent } from 'expo';

import './browser/measureLayout';
import { Simulator } from './simulator/Simulator';
import { services } from './services';

registerRootComponent(() => <Simulator services={services} />);
