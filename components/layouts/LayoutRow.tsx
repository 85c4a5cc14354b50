import { memo } from 'react';
import { styled } from 'styled-components/native';

import { openLayoutEditor } from '../../hooks/navigation';
import { useAppData } from '../../hooks/useAppData';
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
  Row,
  Text,
  Touchable,
  type Tone,
} from '../ui';
import { useLayoutMenuItems, type SetLayoutModal } from './LayoutModal';
import { LayoutThumbnail } from './LayoutThumbnail';

function useLayoutStatus(layout: FloatingLayout): { label: string; tone: Tone } {
  const keyMapCount = useAppData(
    ({ keyMaps }) => findKeyMapsUsingButtons(keyMaps, layout.buttons).length,
  );
  const isHidden = useServiceState(({ hiddenLayoutIds }) => hiddenLayoutIds.includes(layout.id));
  if (isHidden) return { label: 'Hidden by an action', tone: 'warning' };
  if (keyMapCount === 0) return { label: 'No key map yet', tone: 'warning' };
  return { label: formatCount(keyMapCount, 'key map'), tone: 'neutral' };
}

type LayoutRowProps = { layout: FloatingLayout; setModal: SetLayoutModal };

export const LayoutRow = memo(function LayoutRow({ layout, setModal }: LayoutRowProps) {
  const status = useLayoutStatus(layout);
  const menuItems = useLayoutMenuItems(layout, setModal);
  const title = getLayoutTitle(layout);
  const buttonCount = formatCount(layout.buttons.length, 'button');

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
        icon="ellipsis-vertical"
        color="muted"
        label={`Options for ${title}`}
        onPress={() => setModal({ layout, kind: 'MENU' })}
      />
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
