import { useState } from 'react';

import type { ActionCommands } from '../../hooks/useActionCommands';
import { useActionContext } from '../../hooks/useActionContext';
import { getActionDefinition } from '../../services/actions/registry';
import type { NameLookup } from '../../services/actions/types';
import { findActionIndex } from '../../services/macros/actionList';
import { applyActionOptions, type ActionOptions } from '../../services/macros/actionOptions';
import { canHoldDown } from '../../services/macros/describeOptions';
import {
  clearUndetectableReleases,
  findUndetectableReleaseCause,
} from '../../services/macros/undetectableRelease';
import { adaptLayerMode } from '../../services/macros/unholdableTrigger';
import type { Action } from '../../services/model/action';
import type { KeyMap } from '../../services/model/keyMap';
import { FormSheet, ListRow, Row, Text, ToolButton } from '../ui';
import { ActionFormSheet } from './ActionFormSheet';
import { ActionIcon } from './ActionIcon';
import { ActionOptionFields } from './ActionOptionFields';
import { TestPanel } from './TestPanel';

type ActionOptionsSheetProps = {
  action: Action;
  keyMap: KeyMap;
  names: NameLookup;
  commands: ActionCommands;
  onClose(): void;
};

/** Valid options are kept however the sheet is closed. */
export function ActionOptionsSheet({
  action,
  keyMap,
  names,
  commands,
  onClose,
}: ActionOptionsSheetProps) {
  const context = useActionContext();
  const [changes, setChanges] = useState<Partial<ActionOptions>>();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [isFormOpen, setIsFormOpen] = useState(false);

  const definition = getActionDefinition(action.type);
  const hasFields = definition.fields.length > 0;
  const { params } = adaptLayerMode(action, keyMap.trigger);
  const summary = definition.summarize(params, names) || definition.description;
  const index = findActionIndex(keyMap.actions, action.id);
  const options = { ...action, ...changes };
  const editedAction = changes ? applyActionOptions(action, options) : action;
  const singleActionKeyMap = { ...keyMap, actions: [editedAction ?? action], loop: undefined };

  function closeSheet() {
    if (editedAction && changes) commands.replaceAction(editedAction);
    onClose();
  }

  function submitOptions() {
    if (editedAction) closeSheet();
    else setWasSubmitted(true);
  }

  function duplicateAction() {
    submitOptions();
    if (editedAction) commands.duplicateAction(editedAction);
  }

  function deleteAction() {
    onClose();
    commands.deleteAction(editedAction ?? action);
  }

  function submitParams(newAction: Action) {
    setIsFormOpen(false);
    commands.replaceAction(newAction);
  }

  return (
    <FormSheet
      title="Action options"
      submitLabel="Done"
      errorSummary={wasSubmitted && !editedAction ? 'Check the numbers above.' : undefined}
      hasUnsavedInput={!editedAction}
      onSubmit={submitOptions}
      onClose={closeSheet}
    >
      <ListRow
        title={definition.label}
        subtitle={summary}
        accessibilityLabel={`Edit ${definition.label}, ${summary}`}
        leading={<ActionIcon type={action.type} />}
        trailing={
          hasFields && (
            <Text variant="label" color="accent">
              Edit
            </Text>
          )
        }
        onPress={hasFields ? () => setIsFormOpen(true) : undefined}
      />
      <Row $wrap $gap="none" $justify="space-between">
        <ToolButton
          icon="arrow-up"
          label="Move up"
          tone="neutral"
          isDisabled={index === 0}
          onPress={() => commands.moveActionBy(action, -1)}
        />
        <ToolButton
          icon="arrow-down"
          label="Move down"
          tone="neutral"
          isDisabled={index === keyMap.actions.length - 1}
          onPress={() => commands.moveActionBy(action, 1)}
        />
        <ToolButton icon="copy" label="Duplicate" tone="neutral" onPress={duplicateAction} />
        <ToolButton icon="trash" label="Delete" tone="danger" onPress={deleteAction} />
      </Row>
      <ActionOptionFields
        options={options}
        canHoldDown={canHoldDown(action)}
        undetectableReleaseCause={findUndetectableReleaseCause(singleActionKeyMap, context)}
        wasSubmitted={wasSubmitted}
        onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
      />
      <TestPanel
        label="Test action"
        keyMap={clearUndetectableReleases(singleActionKeyMap, context)}
        names={names}
        isDisabled={!editedAction}
      />
      {isFormOpen && (
        <ActionFormSheet
          action={action}
          submitLabel="Done"
          onSubmit={submitParams}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </FormSheet>
  );
}
