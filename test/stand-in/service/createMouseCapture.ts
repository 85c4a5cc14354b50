import { kotlinFacade } from '../engine/kotlinFacade';
import type { PhoneState } from '../phone/phoneState';
import type { SimulatedPhone } from '../phone/SimulatedPhone';
import { createTaskPoster } from './createTaskPoster';

type MouseCapture = { setEnabled(isEnabled: boolean): void; confirm(): void };

/** Runs the service's own state machine on the phone's `mouseCapture` field. */
export function createMouseCapture(phone: SimulatedPhone): MouseCapture {
  let machineState = phone.state.mouseCapture;
  let machine = createMachine();

  function createMachine() {
    return new kotlinFacade.JsMouseCapture(machineState, createTaskPoster(phone.clock), (state) => {
      machineState = state as PhoneState['mouseCapture'];
      phone.setState({ mouseCapture: machineState });
    });
  }

  // A test can also set the field directly.
  phone.store.subscribe(({ mouseCapture }) => {
    if (mouseCapture === machineState) return;
    machine.release();
    machineState = mouseCapture;
    machine = createMachine();
  });

  return {
    setEnabled: (isEnabled) =>
      machine.setEnabled(isEnabled && kotlinFacade.isMouseCaptureSupported(phone.state.apiLevel)),
    confirm: () => machine.confirm(),
  };
}
