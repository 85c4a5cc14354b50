import { Redirect } from 'expo-router';
import { useState } from 'react';

import { useAppState } from '../../hooks/useAppState';
import { useRouteParams } from '../../hooks/useRouteParams';
import { createLayout } from '../../services/layouts/editLayout';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { LayoutEditor } from './LayoutEditor';

/** The route's `id` is a layout's id, or "new". */
export function LayoutEditorScreen() {
  const { id } = useRouteParams<{ id: string }>();
  const { dataStore } = useAppState();
  const [initialLayout] = useState(() => {
    const { layouts } = dataStore.getState().data;
    return id === NEW_RECORD_ID
      ? createLayout(layouts)
      : layouts.find((layout) => layout.id === id);
  });
  return initialLayout ? (
    <LayoutEditor initialLayout={initialLayout} />
  ) : (
    <Redirect href="/floating" />
  );
}
