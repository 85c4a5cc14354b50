import { memo } from 'react';

import type { RegisteredAction } from '../../services/actions/registry';
import { Badge, ListRow, Row, type Tone } from '../ui';
import { ActionIcon } from './ActionIcon';

type ActionPickerRowProps = {
  definition: RegisteredAction;
  /** Says why the action cannot be added. */
  unavailableLabel: string | undefined;
  isAccessMissing: boolean;
  onSelect(definition: RegisteredAction): void;
};

function getBadges({ definition, unavailableLabel, isAccessMissing }: ActionPickerRowProps) {
  if (unavailableLabel) return [{ label: unavailableLabel, tone: 'danger' as const }];
  const badges: { label: string; tone: Tone }[] = [];
  if (isAccessMissing) badges.push({ label: 'Needs access', tone: 'warning' });
  if (definition.isDeviceDependent)
    badges.push({ label: 'Depends on your phone', tone: 'neutral' });
  return badges;
}

export const ActionPickerRow = memo(function ActionPickerRow(props: ActionPickerRowProps) {
  const { definition, unavailableLabel, onSelect } = props;
  const badges = getBadges(props);
  const spokenParts = [
    definition.label,
    ...badges.map(({ label }) => label),
    definition.description,
  ];
  return (
    <ListRow
      title={definition.label}
      subtitle={definition.description}
      accessibilityLabel={spokenParts.join('. ')}
      leading={<ActionIcon type={definition.type} tone={unavailableLabel ? 'neutral' : 'accent'} />}
      trailing={
        badges.length > 0 && (
          <Row $wrap $gap="tiny" style={{ maxWidth: '100%' }}>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )
      }
      onPress={() => onSelect(definition)}
    />
  );
});
