import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesProvider } from '../../../contexts/ServicesContext';
import { SystemThemeProvider } from '../../../contexts/ThemeContext';
import { dpad } from './dpad';

function ControlProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <ServicesProvider services={{ dpad }}>
        <SystemThemeProvider>{children}</SystemThemeProvider>
      </ServicesProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs only the theme and the D-pad. */
export function renderControl(element) {
  return render(element, { wrapper: ControlProviders });
}
