import { isServiceOffError } from '../services/input/InputService';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Each command shows a toast if it fails. Its result arrives in the service's state. */
export function useInputSetup() {
  const { input } = useServices();
  const showToast = useToast();

  function showFailure(error: unknown) {
    const message = isServiceOffError(error) ? 'Turn on the service first.' : 'Try again.';
    showToast({ title: "Couldn't change this setting", message });
  }

  return {
    setSideKeyEnabled: (isOn: boolean) => void input.setSideKeyEnabled(isOn).catch(showFailure),
    setMouseCapture: (isOn: boolean) => void input.setMouseCapture(isOn).catch(showFailure),
    confirmMouseCapture: () => void input.confirmMouseCapture().catch(showFailure),
  };
}
