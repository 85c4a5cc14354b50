import type { PropsWithChildren } from 'react';

import { Badge, Card, Column, Row, Text } from '../ui';

type SetupStepProps = PropsWithChildren<{
  stepNumber: number;
  title: string;
  description: string;
  isDone?: boolean;
}>;

export function SetupStep({ stepNumber, title, description, isDone, children }: SetupStepProps) {
  return (
    <Card>
      <Column $gap="tiny">
        <Row $justify="space-between">
          <Text role="heading" aria-level={3} variant="label">
            {`${stepNumber}. ${title}`}
          </Text>
          {isDone && <Badge tone="good" icon="check" label="Done" />}
        </Row>
        <Text color="muted">{description}</Text>
      </Column>
      {children}
    </Card>
  );
}
