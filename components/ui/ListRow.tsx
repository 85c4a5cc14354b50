import type { ReactNode } from 'react';
import { View } from 'react-native';
import { css, styled } from 'styled-components/native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './layout';
import { Text } from './Text';
import type { Tone } from './tone';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Replaces the row's texts for screen readers. */
  accessibilityLabel?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  /** Must not be a control if the row has `onPress`: nested controls are unreachable. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  isChecked?: boolean;
  isDisabled?: boolean;
  onPress?(): void;
};

/** Expects 16 dp of horizontal padding from its parent, as a card, sheet or screen has. */
export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, iconTone, leading, trailing, hasChevron, onPress } = props;
  const texts = (
    <Texts>
      <Text variant="label">{title}</Text>
      {subtitle ? (
        <Text variant="caption" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </Texts>
  );
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={iconTone} />)}
      {trailing ? (
        <Row $fill $wrap $gap="small">
          {texts}
          {trailing}
        </Row>
      ) : (
        texts
      )}
      {hasChevron && <Icon icon="chevron-right" color="muted" />}
    </>
  );
  if (!onPress) return <StaticRow>{content}</StaticRow>;
  return (
    <PressableRow
      role={props.role ?? 'button'}
      aria-label={props.accessibilityLabel}
      aria-checked={props.isChecked}
      disabled={props.isDisabled}
      onPress={() => onPress()}
    >
      {content}
    </PressableRow>
  );
}

// The negative margin extends the pressed state to the parent's edges.
const rowStyle = css`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.medium}px;
  min-height: 52px;
  margin: 0px -${({ theme }) => theme.space.large}px;
  padding: ${({ theme }) => theme.space.small}px ${({ theme }) => theme.space.large}px;
`;

const StaticRow = styled(View)`
  ${rowStyle}
`;

const PressableRow = styled(Touchable)`
  ${rowStyle}
`;

// The basis wraps a wide trailing element, as with large text, onto its own line.
const Texts = styled(View)`
  flex-grow: 1;
  flex-shrink: 1;
  flex-basis: 55%;
`;
