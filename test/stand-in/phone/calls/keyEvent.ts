import type { DeviceCall } from '../../../../services/actions/nativeCall';
import { getKeyRoute } from '../../engine/phoneLogic';
import { sendKeyToApp } from '../appKeys';
import { hasFocusedTextField } from '../selectors';
import type { CallOf, PhoneContext } from './context';

export function performKeyEvent(
  context: PhoneContext,
  call: CallOf<'keyEvent'>,
  performEquivalent: (call: DeviceCall) => string,
): string {
  const { state } = context;
  const route = getKeyRoute(call, {
    apiLevel: state.apiLevel,
    isKeyboardSelected: state.keyboard === 'SELECTED',
    hasInputConnection: hasFocusedTextField(state),
  });
  if (route.route === 'EQUIVALENT') return performEquivalent(route.call);
  if (route.route === 'IGNORED' || call.edge === 'UP') return '';
  return sendKeyToApp(context, call.keyCode, call.metaState);
}
