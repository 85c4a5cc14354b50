import type { ReactNode } from 'react';
import { View } from 'react-native';
import { css, styled } from 'styled-components/native';

import {
  Column,
  type CustomAction,
  getCustomActionProps,
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../ui';

type RemovableItemHeaderProps = {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  /** Screen-reader actions besides Delete. */
  customActions?: readonly CustomAction[];
  /** Opens the sheet that changes what `subtitle` shows. */
  onPress?(): void;
  onRemove(): void;
};

/** The first row of the card of a trigger key or a constraint. */
export function RemovableItemHeader(props: RemovableItemHeaderProps) {
  const { leading, title, subtitle, customActions = [], onPress, onRemove } = props;
  const accessibilityProps = {
    'aria-label': subtitle ? `${title}, ${subtitle}` : title,
    ...getCustomActionProps([...customActions, { label: 'Delete', onPress: onRemove }]),
  };
  const content = (
    <Row>
      <Leading>{leading}</Leading>
      <Column $gap="none" $fill>
        <Text variant="label">{title}</Text>
        {subtitle ? (
          <Row $gap="tiny">
            <Text variant="caption" color="muted">
              {subtitle}
            </Text>
            {onPress && <Icon icon="chevron-down" color="muted" size={16} />}
          </Row>
        ) : null}
      </Column>
    </Row>
  );

  return (
    <Container $gap="none">
      {onPress ? (
        <PressableSummary role="button" onPress={() => onPress()} {...accessibilityProps}>
          {content}
        </PressableSummary>
      ) : (
        <StaticSummary role="group" accessible {...accessibilityProps}>
          {content}
        </StaticSummary>
      )}
      <IconButton icon="x" label={`Remove ${title}`} color="muted" onPress={onRemove} />
    </Container>
  );
}

// The negative margins absorb the empty part of the 48 dp touch targets.
const Container = styled(Row)`
  margin: -6px -12px -6px 0px;
`;

const summaryStyle = css`
  flex: 1;
  justify-content: center;
  min-height: ${({ theme }) => theme.size.touchTarget}px;
  border-radius: ${({ theme }) => theme.radius.small}px;
`;

const PressableSummary = styled(Touchable)`
  ${summaryStyle}
`;

const StaticSummary = styled(View)`
  ${summaryStyle}
`;

const Leading = styled(View)`
  max-width: 45%;
`;
