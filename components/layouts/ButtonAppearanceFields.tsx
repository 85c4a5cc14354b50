import type { UpdateButton } from '../../hooks/useLayoutDraft';
import { convertRangeToPercent, convertToPercent } from '../../services/layouts/percent';
import type { FloatingButton } from '../../services/model/layout';
import { RANGES } from '../../services/model/limits';
import { ColorField, SegmentedControl, Slider } from '../ui';

const SHAPE_OPTIONS = [
  { value: 'CIRCLE', label: 'Circle' },
  { value: 'SQUARE', label: 'Rounded square' },
] as const;

type ButtonAppearanceFieldsProps = Pick<
  FloatingButton,
  'sizeDp' | 'opacity' | 'color' | 'shape'
> & {
  buttonId: string;
  onChange: UpdateButton;
};

export function ButtonAppearanceFields(props: ButtonAppearanceFieldsProps) {
  const { buttonId, onChange } = props;
  return (
    <>
      <Slider
        label="Size"
        unit="dp"
        value={props.sizeDp}
        range={RANGES.buttonSizeDp}
        step={2}
        isLive
        recordId={buttonId}
        onChange={(sizeDp) => onChange(buttonId, { sizeDp })}
      />
      <Slider
        label="Opacity"
        unit="%"
        value={convertToPercent(props.opacity)}
        range={convertRangeToPercent(RANGES.buttonOpacity)}
        step={5}
        isLive
        recordId={buttonId}
        onChange={(percent) => onChange(buttonId, { opacity: percent / 100 })}
      />
      <ColorField
        label="Colour"
        value={props.color}
        recordId={buttonId}
        onChange={(color) => onChange(buttonId, { color })}
      />
      <SegmentedControl
        label="Shape"
        options={SHAPE_OPTIONS}
        value={props.shape}
        onChange={(shape) => onChange(buttonId, { shape })}
      />
    </>
  );
}
