import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo, useState } from 'react';
import { styled } from 'styled-components/native';

import { useAppData } from '../../hooks/useAppData';
import { useLayoutCommands } from '../../hooks/useLayoutCommands';
import { useServiceState } from '../../hooks/useServiceState';
import { formatCount } from '../../services/common/format';
import { getLayoutTitle } from '../../services/layouts/editLayout';
import { findKeyMapsUsingButtons } from '../../services/layouts/layoutList';
import type { FloatingLayout } from '../../services/model/layout';
import {
  Badge,
  Card,
  Column,
  getCustomActionProps,
  IconButton,
  ListRow,
  Row,
  Sheet,
  Text,
  Touchable,
  type Tone,
} from '../ui';
import { DeleteLayoutDialog } from './DeleteLayoutDialog';
import { LayoutThumbnail } from './LayoutThumbnail';
import { RenameLayoutDialog } from './RenameLayoutDialog';

export function openLayoutEditor(id: string): void {
  router.navigate({ pathname: '/layout/[id]', params: { id } });
}

function useLayoutStatus(layout: FloatingLayout): { label: string; tone: Tone } {
  const keyMapCount = useAppData(
    ({ keyMaps }) => findKeyMapsUsingButtons(keyMaps, layout.buttons).length,
  );
  const isHidden = useServiceState(({ hiddenLayoutIds }) => hiddenLayoutIds.includes(layout.id));
  if (isHidden) return { label: 'Hidden by an action', tone: 'warning' };
  if (keyMapCount === 0) return { label: 'No key map yet', tone: 'warning' };
  return { label: formatCount(keyMapCount, 'key map'), tone: 'neutral' };
}

export const LayoutRow = memo(function LayoutRow({ layout }: { layout: FloatingLayout }) {
  const commands = useLayoutCommands();
  const status = useLayoutStatus(layout);
  const [openModal, setOpenModal] = useState<'menu' | 'rename' | 'delete'>();
  const closeModal = () => setOpenModal(undefined);
  const title = getLayoutTitle(layout);
  const buttonCount = formatCount(layout.buttons.length, 'button');

  function handleDuplicate() {
    closeModal();
    commands.duplicateLayout(layout);
  }

  const menuItems = [
    { label: 'Rename', icon: Pencil, onPress: () => setOpenModal('rename') },
    { label: 'Duplicate', icon: Copy, onPress: handleDuplicate },
    { label: 'Delete', icon: Trash, iconTone: 'danger', onPress: () => setOpenModal('delete') },
  ] as const;

  return (
    <Container $gap="none">
      <Summary
        role="button"
        aria-label={`${title}. ${buttonCount}. ${status.label}`}
        onPress={() => openLayoutEditor(layout.id)}
        {...getCustomActionProps(menuItems)}
      >
        <LayoutThumbnail buttons={layout.buttons} />
        <Column $fill $gap="tiny">
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="muted">
            {buttonCount}
          </Text>
          <Row>
            <Badge {...status} />
          </Row>
        </Column>
      </Summary>
      <IconButton
        icon={EllipsisVertical}
        color="muted"
        label={`Options for ${title}`}
        onPress={() => setOpenModal('menu')}
      />

      <Sheet isOpen={openModal === 'menu'} title={title} onClose={closeModal}>
        <Column $gap="none">
          {menuItems.map(({ label, ...rowProps }) => (
            <ListRow key={label} title={label} {...rowProps} />
          ))}
        </Column>
      </Sheet>
      {openModal === 'rename' && (
        <RenameLayoutDialog
          name={layout.name}
          onRename={(name) => commands.saveLayout({ ...layout, name })}
          onClose={closeModal}
        />
      )}
      {openModal === 'delete' && (
        <DeleteLayoutDialog
          layout={layout}
          onDelete={() => commands.deleteLayout(layout)}
          onClose={closeModal}
        />
      )}
    </Container>
  );
});

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  padding: 0px ${({ theme }) => theme.space.tiny}px 0px 0px;
`;

const Summary = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.large}px;
  padding: 12px 0px 12px 16px;
  border-radius: ${({ theme }) => theme.radius.card}px;
`;
