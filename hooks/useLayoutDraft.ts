import { useCallback, useDeferredValue, useState } from 'react';

import { listKeyMapTitles } from '../services/keyMaps/describeKeyMaps';
import { createButton, findLabelError } from '../services/layouts/editLayout';
import { findKeyMapsUsingButtons } from '../services/layouts/layoutList';
import type { SizeDp } from '../services/layouts/placement';
import type { FloatingButton, FloatingLayout } from '../services/model/layout';
import { findLimitViolation } from '../services/model/limitViolation';
import { useAppState } from './useAppState';
import { useFindFieldError } from './useFieldErrors';
import { useLayoutCommands } from './useLayoutCommands';
import { useScopedToast } from './useScopedToast';

export type UpdateButton = (buttonId: string, changes: Partial<FloatingButton>) => void;

/** Holds the layout editor's unsaved layout and its selected button. */
export function useLayoutDraft(initialLayout: FloatingLayout) {
  const { dataStore } = useAppState();
  const { saveLayout } = useLayoutCommands();
  const showToast = useScopedToast();
  const findFieldError = useFindFieldError();
  const [savedLayout, setSavedLayout] = useState(initialLayout);
  const [layout, setLayout] = useState(initialLayout);
  const [selectedId, selectButton] = useState<string>();
  const deferredSelectedId = useDeferredValue(selectedId);
  const findButton = (buttonId: string | undefined) =>
    layout.buttons.find(({ id }) => id === buttonId) ?? layout.buttons[0];

  const updateButtons = useCallback((recipe: (buttons: FloatingButton[]) => FloatingButton[]) => {
    setLayout((previous) => ({ ...previous, buttons: recipe(previous.buttons) }));
  }, []);

  const updateButton = useCallback<UpdateButton>(
    (buttonId, changes) =>
      updateButtons((buttons) =>
        buttons.map((button) => (button.id === buttonId ? { ...button, ...changes } : button)),
      ),
    [updateButtons],
  );

  function appendButton(button: FloatingButton) {
    updateButtons((buttons) => [...buttons, button]);
    selectButton(button.id);
  }

  /** Returns `undefined`, with a toast, if the layout is full. */
  function addButton(screen: SizeDp): FloatingButton | undefined {
    const button = createButton(layout, screen);
    const message = findLimitViolation({
      keyMaps: [],
      layouts: [{ ...layout, buttons: [...layout.buttons, button] }],
    });
    if (message) {
      showToast({ title: 'Limit reached', message });
      return undefined;
    }
    appendButton(button);
    return button;
  }

  function deleteButton(button: FloatingButton) {
    const keyMaps = findKeyMapsUsingButtons(dataStore.getState().data.keyMaps, [button]);
    updateButtons((buttons) => buttons.filter(({ id }) => id !== button.id));
    showToast({
      title: 'Button deleted',
      message: keyMaps.length > 0 ? `Saving switches off ${listKeyMapTitles(keyMaps)}.` : undefined,
      action: { label: 'Undo', onPress: () => appendButton(button) },
    });
  }

  /** Returns false, with a toast, if the layout can't be saved. */
  function saveDraft(): boolean {
    const invalidButton = layout.buttons.find(({ label }) => findLabelError(label));
    if (invalidButton) {
      selectButton(invalidButton.id);
      showToast({ title: 'A label is too long', message: 'Shorten it, then save again.' });
      return false;
    }
    const fieldError = findFieldError();
    if (fieldError) {
      showToast({ title: 'Not saved', message: fieldError });
      return false;
    }
    const isSaved = saveLayout(layout);
    if (isSaved) setSavedLayout(layout);
    return isSaved;
  }

  return {
    layout,
    selectedButton: findButton(selectedId),
    /** Follows `selectedButton` in a later render, so that a drag does not wait for the panel. */
    panelButton: findButton(deferredSelectedId),
    hasChanges: JSON.stringify(layout) !== JSON.stringify(savedLayout),
    renameLayout: (name: string) => setLayout({ ...layout, name }),
    selectButton,
    updateButton,
    addButton,
    deleteButton,
    saveDraft,
  };
}
