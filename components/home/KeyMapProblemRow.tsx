import { styled } from 'styled-components/native';

import type { Problem, ProblemFix } from '../../services/problems/problem';
import { Badge, Button, Column, Row, Text } from '../ui';
import { getProblemTone } from './problemTone';

type KeyMapProblemRowProps = {
  problems: readonly Problem[];
  keyMapTitle: string;
  isDisabled: boolean;
  onFix(fix: ProblemFix): void;
};

/** Shows the first of `problems` with its fix, and counts the others. */
export function KeyMapProblemRow({
  problems,
  keyMapTitle,
  isDisabled,
  onFix,
}: KeyMapProblemRowProps) {
  const [problem] = problems;
  if (!problem) return null;
  return (
    <Container $gap="small">
      <Column $fill $gap="tiny" accessible>
        <Row $wrap $gap="small">
          <Badge label={problem.label} tone={getProblemTone(problem)} />
          {problems.length > 1 && <Badge label={`+${problems.length - 1} more`} />}
        </Row>
        <Text variant="caption" color="muted">
          {problem.message}
        </Text>
      </Column>
      <Button
        variant="text"
        label="Fix"
        accessibilityLabel={`Fix ${keyMapTitle}`}
        isDisabled={isDisabled}
        onPress={() => onFix(problem.fix)}
      />
    </Container>
  );
}

const Container = styled(Row)`
  padding: 10px 6px 12px 16px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.sunken};
`;
