import { fireEvent } from '@testing-library/react-native';

/** Performs an action as a screen reader does, which offers only the declared ones. */
export function performAccessibilityAction(element, actionName: string): void {
  expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}
