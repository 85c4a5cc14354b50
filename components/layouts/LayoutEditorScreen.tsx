import { Redirect } from 'expo-router';
import { useState } from 'react';

import { FieldErrorsProvider } from '../../contexts/FieldErrorsContext';
import { useAppState } from '../../hooks/useAppState';
import { useRouteParams } from '../../hooks/useRouteParams';
import { createLayout } from '../../services/layouts/editLayout';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { LayoutEditor } from './LayoutEditor';

/** `id` is a layout's id, or "new". `from` is set by a key map that waits for a button. */
type LayoutParams = { id: string; from?: 'keymap' };

export function LayoutEditorScreen() {
  const { id, from } = useRouteParams<LayoutParams>();
  const { dataStore } = useAppState();
  const [initialLayout] = useState(() => {
    const { layouts } = dataStore.getState().data;
    return id === NEW_RECORD_ID
      ? createLayout(layouts)
      : layouts.find((layout) => layout.id === id);
  });
  return initialLayout ? (
    <FieldErrorsProvider>
      <LayoutEditor initialLayout={initialLayout} isForKeyMap={from === 'keymap'} />
    </FieldErrorsProvider>
  ) : (
    <Redirect href="/floating" />
  );
}
