import Trash from 'lucide-react-native/icons/trash';
import { styled } from 'styled-components/native';

import type { Range } from '../../services/common/schema';
import { findLabelError } from '../../services/layouts/editLayout';
import type { Direction } from '../../services/layouts/placement';
import type { FloatingButton } from '../../services/model/layout';
import { RANGES } from '../../services/model/limits';
import {
  ColorField,
  Column,
  IconButton,
  NumberField,
  Row,
  SegmentedControl,
  Slider,
  TextField,
} from '../ui';
import { ButtonKeyMaps } from './ButtonKeyMaps';
import { NUDGES } from './CanvasButton';

const SHAPE_OPTIONS = [
  { value: 'CIRCLE', label: 'Circle' },
  { value: 'SQUARE', label: 'Rounded square' },
] as const;

const POSITION_FIELDS = [
  { name: 'xPct', label: 'From left' },
  { name: 'yPct', label: 'From top' },
] as const;

function convertToPercent(fraction: number): number {
  return Math.round(fraction * 1000) / 10;
}

function convertRangeToPercent({ min, max }: Range): Range {
  return { min: convertToPercent(min), max: convertToPercent(max) };
}

type ButtonPanelProps = {
  button: FloatingButton;
  onChange(changes: Partial<FloatingButton>): void;
  onNudge(direction: Direction): void;
  onCreateKeyMap(): void;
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
            onChangeText={(label) => onChange({ label })}
          />
        </Column>
        <IconButton icon={Trash} color="danger" label="Delete button" onPress={onDelete} />
      </FieldRow>
      <ButtonKeyMaps buttonId={button.id} onCreate={onCreateKeyMap} />
      <Slider
        label="Size"
        unit="dp"
        value={button.sizeDp}
        range={RANGES.buttonSizeDp}
        step={2}
        isLive
        onChange={(sizeDp) => onChange({ sizeDp })}
      />
      <Slider
        label="Opacity"
        unit="%"
        value={convertToPercent(button.opacity)}
        range={convertRangeToPercent(RANGES.buttonOpacity)}
        step={5}
        isLive
        onChange={(percent) => onChange({ opacity: percent / 100 })}
      />
      <ColorField label="Colour" value={button.color} onChange={(color) => onChange({ color })} />
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={button.shape}
        onChange={(shape) => onChange({ shape })}
      />
      <FieldRow>
        {POSITION_FIELDS.map(({ name, label }) => (
          <Column key={name} $fill>
            <NumberField
              label={label}
              unit="%"
              allowsDecimals
              value={convertToPercent(button[name])}
              range={convertRangeToPercent(RANGES.buttonPosition)}
              onChange={(percent) => onChange({ [name]: percent / 100 })}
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
