import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Button } from '../../components/ui';
import { useScopedToast } from '../../hooks/useScopedToast';
import { renderScreen } from './support/renderScreen';

const undoDeletion = jest.fn();

function DeleteButtons() {
  const showToast = useScopedToast();
  return ['A', 'B'].map((name) => (
    <Button
      key={name}
      label={`Delete ${name}`}
      onPress={() =>
        showToast({
          title: `Deleted ${name}`,
          action: { label: 'Undo', onPress: () => undoDeletion(name) },
        })
      }
    />
  ));
}

function Editor() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      {isOpen && <DeleteButtons />}
      <Button label="Close" onPress={() => setIsOpen(false)} />
    </>
  );
}

function pressButtons(...names) {
  names.forEach((name) => fireEvent.press(screen.getByRole('button', { name })));
}

describe('after two deletions in a row', () => {
  beforeEach(async () => {
    undoDeletion.mockClear();
    await renderScreen(<Editor />);
    pressButtons('Delete A', 'Delete B');
  });

  test('Undo reverts them in reverse order', () => {
    pressButtons('Undo', 'Undo');
    expect(undoDeletion.mock.calls).toEqual([['B'], ['A']]);
  });

  test('Dismiss hides both toasts', () => {
    pressButtons('Dismiss');
    expect(screen.queryByText(/^Deleted/)).toBeNull();
  });

  test('the first toast closes with its screen', () => {
    pressButtons('Undo', 'Close');
    expect(screen.queryByText('Deleted A')).toBeNull();
  });
});
