import { useState } from 'react';

import { summarizeConstraints } from '../../services/constraints/describeConstraint';
import { getConstraintDefinition } from '../../services/constraints/registry';
import type { ConstraintRule } from '../../services/constraints/schema';
import type { GetAppName } from '../../services/constraints/types';
import {
  findFirstConstraintError,
  getConstraintFieldNames,
} from '../../services/editor/constraintForm';
import type { Problem } from '../../services/problems/problem';
import { AppIcon } from '../apps/AppIcon';
import { ProblemBanners } from '../editor/ProblemBanners';
import { RemovableItemHeader } from '../editor/RemovableItemHeader';
import { Banner, Card, IconTile } from '../ui';
import { CONSTRAINT_ICONS } from './constraintIcons';
import { ConstraintSheet } from './ConstraintSheet';

type ConstraintCardProps = {
  rule: ConstraintRule;
  problems: readonly Problem[];
  getAppName: GetAppName;
  onChange(rule: ConstraintRule): void;
  onRemove(): void;
};

function describeFields(rule: ConstraintRule, getAppName: GetAppName): string {
  const isForAnyApp =
    getConstraintFieldNames(rule.type).includes('packageName') && !rule.packageName;
  return isForAnyApp ? 'Any app' : summarizeConstraints([rule], 'AND', getAppName);
}

export function ConstraintCard({
  rule,
  problems,
  getAppName,
  onChange,
  onRemove,
}: ConstraintCardProps) {
  const [isEditing, setIsEditing] = useState(false);
  const { label, fact } = getConstraintDefinition(rule.type);
  const hasFields = getConstraintFieldNames(rule.type).length > 0;
  const error = findFirstConstraintError(rule);
  const openSheet = () => setIsEditing(true);

  function handleSubmit(editedRule: ConstraintRule) {
    onChange(editedRule);
    setIsEditing(false);
  }

  return (
    <Card>
      <RemovableItemHeader
        leading={
          rule.packageName ? (
            <AppIcon packageName={rule.packageName} />
          ) : (
            <IconTile icon={CONSTRAINT_ICONS[fact]} />
          )
        }
        title={label}
        subtitle={hasFields && !error ? describeFields(rule, getAppName) : undefined}
        onPress={hasFields ? openSheet : undefined}
        onRemove={onRemove}
      />
      {error ? (
        <Banner
          tone="warning"
          message={`${error}.`}
          action={{ label: 'Choose', onPress: openSheet }}
        />
      ) : null}
      <ProblemBanners problems={problems} onEdit={openSheet} />
      {rule.type === 'SCREEN_OFF' && (
        <Banner
          tone="neutral"
          message="This depends on the phone. With the screen off, only volume and headset buttons can reach Knurl, and some phones send none."
        />
      )}
      {isEditing && (
        <ConstraintSheet
          initialRule={rule}
          onSubmit={handleSubmit}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  );
}
