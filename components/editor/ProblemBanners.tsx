import { useDraft } from '../../hooks/useDraft';
import { useKeyMapCommands } from '../../hooks/useKeyMapCommands';
import type { Problem, ProblemFix } from '../../services/problems/problem';
import { Banner } from '../ui';

const FIX_LABELS: Record<ProblemFix['type'], string> = {
  EDIT: 'Change',
  GRANT_ACCESS: 'Grant',
  SET_UP_INPUT: 'Set up',
};

type ProblemBannersProps = {
  problems: readonly Problem[];
  /** Opens the control that changes the item at fault. */
  onEdit(problem: Problem): void;
};

export function ProblemBanners({ problems, onEdit }: ProblemBannersProps) {
  const keyMapId = useDraft((draft) => draft.id);
  const { openFix } = useKeyMapCommands();

  function handleFix(problem: Problem) {
    if (problem.fix.type === 'EDIT') onEdit(problem);
    else openFix(keyMapId, problem.fix);
  }

  return problems.map((problem) => (
    <Banner
      key={problem.message}
      tone="warning"
      message={problem.message}
      action={{ label: FIX_LABELS[problem.fix.type], onPress: () => handleFix(problem) }}
    />
  ));
}
