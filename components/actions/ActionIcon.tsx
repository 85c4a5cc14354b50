import { memo, type ComponentProps } from 'react';

import { getActionDefinition, type ActionType } from '../../services/actions/registry';
import { IconTile } from '../ui';

type ActionIconProps = { type: ActionType } & Omit<ComponentProps<typeof IconTile>, 'icon'>;

export const ActionIcon = memo(function ActionIcon({ type, ...tileProps }: ActionIconProps) {
  return <IconTile icon={getActionDefinition(type).icon} {...tileProps} />;
});
