import { fireEvent, screen } from '@testing-library/react-native';

import { Slider } from '../../components/ui';
import { performAccessibilityAction } from './support/accessibilityActions';
import { focusWithDpad, pressDpadKey } from './support/dpad';
import { renderControl } from './support/renderControl';

function renderSlider(props = {}) {
  const onChange = jest.fn();
  renderControl(
    <Slider
      label="Delay"
      unit="ms"
      value={500}
      range={{ min: 100, max: 1000 }}
      step={50}
      onChange={onChange}
      {...props}
    />,
  );
  return onChange;
}

test.each([
  ['increment', 550],
  ['decrement', 450],
])('the %s action moves the value by one step', (actionName, expected) => {
  const onChange = renderSlider();
  performAccessibilityAction(screen.getByRole('slider'), actionName);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each([
  ['RIGHT', 550],
  ['LEFT', 450],
])('the D-pad key %s moves the value by one step', (key, expected) => {
  const onChange = renderSlider();
  focusWithDpad(screen.getByRole('slider'));
  pressDpadKey(key);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test.each(['UP', 'DOWN'])('the D-pad key %s is left to move the focus', (key) => {
  renderSlider();
  focusWithDpad(screen.getByRole('slider'));
  expect(pressDpadKey(key)).toBe(false);
});

test('a step stops at the end of the range', () => {
  const onChange = renderSlider({ value: 990 });
  fireEvent.press(screen.getByRole('button', { name: 'Increase Delay' }));
  expect(onChange).toHaveBeenCalledWith(1000);
});

test('a fractional step has no floating-point error', () => {
  const onChange = renderSlider({ value: 0.2, range: { min: 0, max: 1 }, step: 0.1 });
  performAccessibilityAction(screen.getByRole('slider'), 'increment');
  expect(onChange).toHaveBeenCalledWith(0.3);
});

test('a typed value may lie between steps', () => {
  const onChange = renderSlider();
  fireEvent.changeText(screen.getByDisplayValue('500'), '333');
  expect(onChange).toHaveBeenCalledWith(333);
});

test('a screen reader hears the value with its unit', () => {
  renderSlider();
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '500 ms' });
});
