import { styled } from 'styled-components/native';

import type { UpdateButton } from '../../hooks/useLayoutDraft';
import { findLabelError } from '../../services/layouts/editLayout';
import { convertRangeToPercent, convertToPercent } from '../../services/layouts/percent';
import type { Direction } from '../../services/layouts/placement';
import type { FloatingButton } from '../../services/model/layout';
import { RANGES } from '../../services/model/limits';
import { Column, IconButton, NumberField, Row, TextField } from '../ui';
import { ButtonAppearanceFields } from './ButtonAppearanceFields';
import { ButtonKeyMaps } from './ButtonKeyMaps';
import { NUDGES } from './CanvasButton';

const POSITION_FIELDS = [
  { name: 'xPct', label: 'From left' },
  { name: 'yPct', label: 'From top' },
] as const;

type ButtonPanelProps = {
  button: FloatingButton;
  onChange: UpdateButton;
  onNudge(direction: Direction): void;
  onCreateKeyMap?(): void;
  onDelete(): void;
};

export function ButtonPanel({
  button,
  onChange,
  onNudge,
  onCreateKeyMap,
  onDelete,
}: ButtonPanelProps) {
  return (
    <>
      <FieldRow $gap="tiny">
        <Column $fill>
          <TextField
            label="Label"
            isLabelHidden
            placeholder="Label"
            value={button.label}
            error={findLabelError(button.label)}
            onChangeText={(label) => onChange(button.id, { label })}
          />
        </Column>
        <IconButton icon="trash" color="danger" label="Delete button" onPress={onDelete} />
      </FieldRow>
      <ButtonKeyMaps buttonId={button.id} onCreate={onCreateKeyMap} />
      <ButtonAppearanceFields
        buttonId={button.id}
        sizeDp={button.sizeDp}
        opacity={button.opacity}
        color={button.color}
        shape={button.shape}
        onChange={onChange}
      />
      <FieldRow>
        {POSITION_FIELDS.map(({ name, label }) => (
          <Column key={name} $fill>
            <NumberField
              label={label}
              unit="%"
              allowsDecimals
              recordId={button.id}
              value={convertToPercent(button[name])}
              range={convertRangeToPercent(RANGES.buttonPosition)}
              onChange={(percent) => onChange(button.id, { [name]: percent / 100 })}
            />
          </Column>
        ))}
      </FieldRow>
      <Row $justify="center" $gap="small">
        {NUDGES.map(({ label, icon, direction }) => (
          <IconButton
            key={label}
            icon={icon}
            color="accent"
            label={label}
            onPress={() => onNudge(direction)}
          />
        ))}
      </Row>
    </>
  );
}

const FieldRow = styled(Row)`
  align-items: flex-start;
`;
