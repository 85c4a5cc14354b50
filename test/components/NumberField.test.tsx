import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { NumberField, Text } from '../../components/ui';
import { renderControl } from './support/renderControl';

const RANGE = { min: 100, max: 5000 };

function DelayField(props) {
  const [value, setValue] = useState(300);
  return (
    <>
      <NumberField label="Delay" value={value} range={RANGE} onChange={setValue} {...props} />
      <Text testID="value">{value}</Text>
    </>
  );
}

const getInput = () => screen.getByLabelText('Delay');
const enterTexts = (...texts) => texts.forEach((text) => fireEvent.changeText(getInput(), text));

test('the text stays as typed while its value is reported', () => {
  renderControl(<DelayField />);
  enterTexts('1 000');
  expect(getInput()).toHaveDisplayValue('1 000');
  expect(screen.getByTestId('value')).toHaveTextContent('1000');
});

test('a field that is cleared while editing stays empty with no error', () => {
  renderControl(<DelayField />);
  enterTexts('');
  expect(getInput()).toHaveDisplayValue('');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a required field that is left empty shows its value again', () => {
  renderControl(<DelayField />);
  enterTexts('');
  fireEvent(getInput(), 'blur');
  expect(getInput()).toHaveDisplayValue('300');
});

test('an out-of-range number does not leave its valid prefix as the value', () => {
  renderControl(<DelayField />);
  enterTexts('5', '50', '500', '5000', '50000');
  expect(screen.getByTestId('value')).toHaveTextContent('300');
  expect(getInput()).toHaveDisplayValue('50000');
});

test('an error is announced with the label of its field', () => {
  renderControl(<DelayField />);
  enterTexts('soon');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Delay: Enter a number');
});

test('invalid text calls onInvalid', () => {
  const onInvalid = jest.fn();
  renderControl(<DelayField onInvalid={onInvalid} />);
  enterTexts('soon');
  expect(onInvalid).toHaveBeenCalledTimes(1);
});

test('a value that changes from outside replaces invalid text', () => {
  renderControl(<DelayField />);
  enterTexts('soon');
  screen.rerender(<DelayField value={800} />);
  expect(getInput()).toHaveDisplayValue('800');
});

test('the input is linked to its visible label', () => {
  renderControl(<DelayField />);
  expect(getInput()).toHaveProp('aria-labelledby', screen.getByText('Delay').props.id);
});

test('invalid text is discarded when the field shows another record with the same value', () => {
  renderControl(<DelayField recordId="first" />);
  enterTexts('abc');
  screen.rerender(<DelayField recordId="second" />);
  expect(getInput()).toHaveDisplayValue('300');
});
