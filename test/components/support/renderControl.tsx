import { render } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SystemThemeProvider } from '../../../contexts/ThemeContext';

function ControlProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SystemThemeProvider>{children}</SystemThemeProvider>
    </GestureHandlerRootView>
  );
}

/** Renders a component that needs only the theme. */
export function renderControl(element) {
  return render(element, { wrapper: ControlProviders });
}
