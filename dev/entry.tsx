import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import './browser/measureLayout';
import { Simulator } from './simulator/Simulator';
import { services } from './services';

// As on Android by default, an inactive tab is detached and its controls take no keyboard focus.
enableScreens();

registerRootComponent(() => <Simulator services={services} />);
