import { useRouter } from 'expo-router';

import { useAppData } from '../../hooks/useAppData';
import { NEW_RECORD_ID } from '../../services/model/factories';
import type { KeyIdentity } from '../../services/model/trigger';
import { FloatingButtonFace } from '../layouts/FloatingButtonFace';
import { Button, EmptyState, ListRow, ListSheet } from '../ui';

const FACE_SIZE_DP = 40;

type FloatingButtonPickerSheetProps = { onSelect(identity: KeyIdentity): void; onClose(): void };

export function FloatingButtonPickerSheet({ onSelect, onClose }: FloatingButtonPickerSheetProps) {
  const router = useRouter();
  const layouts = useAppData((data) => data.layouts);
  const rows = layouts.flatMap(({ name, buttons }) =>
    buttons.map((button, index) => ({
      button,
      title: button.label.trim() || `Button ${index + 1}`,
      layoutName: name,
    })),
  );

  function handleSelect(floatingButtonId: string) {
    onSelect({ source: 'FLOATING_BUTTON', floatingButtonId });
    onClose();
  }

  // The sheet stays open behind the layout editor, and lists the new buttons on return.
  function handleCreateLayout() {
    router.navigate(`/layout/${NEW_RECORD_ID}?from=keymap`);
  }

  return (
    <ListSheet
      title="Choose a floating button"
      onClose={onClose}
      footer={
        <Button variant="soft" icon="plus" label="Create a layout" onPress={handleCreateLayout} />
      }
      list={{
        data: rows,
        keyExtractor: ({ button }) => button.id,
        renderItem: ({ item: { button, title, layoutName } }) => (
          <ListRow
            leading={<FloatingButtonFace button={button} size={FACE_SIZE_DP} opacity={1} />}
            title={title}
            subtitle={layoutName}
            accessibilityLabel={`${title}, ${layoutName}`}
            onPress={() => handleSelect(button.id)}
          />
        ),
        ListEmptyComponent: (
          <EmptyState
            icon="circle-dot"
            title="No floating buttons"
            message="Create a layout with a button. This key map waits here until you come back."
          />
        ),
      }}
    />
  );
}
