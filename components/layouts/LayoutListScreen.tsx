import { useState } from 'react';

import { openLayoutEditor } from '../../hooks/navigation';
import { useAccessRequest } from '../../hooks/useAccessRequest';
import { useAppData } from '../../hooks/useAppData';
import { useServiceState } from '../../hooks/useServiceState';
import { useToast } from '../../hooks/useToast';
import { ACCESS_LABELS } from '../../services/common/access';
import { createLayout } from '../../services/layouts/editLayout';
import { NEW_RECORD_ID } from '../../services/model/factories';
import { findLimitViolation } from '../../services/model/limitViolation';
import {
  Banner,
  Button,
  CardList,
  CREATE_BUTTON_CLEARANCE_DP,
  EmptyState,
  Row,
  Screen,
} from '../ui';
import { FloatingButtonFace } from './FloatingButtonFace';
import { LayoutModal, type LayoutModalRequest } from './LayoutModal';
import { LayoutRow } from './LayoutRow';

const ILLUSTRATION_BUTTONS = [
  { label: 'Play', color: '#1B7F52', shape: 'CIRCLE' },
  { label: 'Back', color: '#2F6BDB', shape: 'SQUARE' },
  { label: 'Jump', color: '#7C4DCC', shape: 'CIRCLE' },
] as const;

export function LayoutListScreen() {
  const layouts = useAppData((data) => data.layouts);
  const isOverlayGranted = useServiceState((state) => state.overlayGranted);
  const requestAccess = useAccessRequest();
  const showToast = useToast();
  const [modal, setModal] = useState<LayoutModalRequest>();

  // Checked here, so that nobody arranges a layout that can't be saved.
  function handleCreate() {
    const message = findLimitViolation({
      keyMaps: [],
      layouts: [...layouts, createLayout(layouts)],
    });
    if (message) showToast({ title: 'Limit reached', message });
    else openLayoutEditor(NEW_RECORD_ID);
  }

  const overlayBanner = (
    <Banner
      tone="warning"
      message={`Floating buttons need “${ACCESS_LABELS.OVERLAY}”.`}
      action={{ label: 'Grant', onPress: () => requestAccess('OVERLAY') }}
    />
  );
  const emptyState = (
    <EmptyState
      title="No floating layouts"
      message="Put your own buttons over any app, then remap them like real keys."
      illustration={
        <Row>
          {ILLUSTRATION_BUTTONS.map((button) => (
            <FloatingButtonFace key={button.label} button={button} size={58} />
          ))}
        </Row>
      }
    >
      <Button icon="plus" label="Create" onPress={handleCreate} />
    </EmptyState>
  );

  return (
    <Screen
      isTab
      isScrollable={false}
      title="Floating layouts"
      onCreate={layouts.length > 0 ? handleCreate : undefined}
    >
      <CardList
        data={layouts}
        renderItem={({ item }) => <LayoutRow layout={item} setModal={setModal} />}
        ListHeaderComponent={isOverlayGranted ? null : overlayBanner}
        ListEmptyComponent={emptyState}
        contentContainerStyle={{ paddingBottom: CREATE_BUTTON_CLEARANCE_DP }}
        initialNumToRender={6}
        windowSize={3}
      />
      {/* Android detaches a row that the keyboard covers, which closes a modal inside it. */}
      {modal && <LayoutModal {...modal} setModal={setModal} />}
    </Screen>
  );
}
