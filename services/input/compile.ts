import type { NativeCall } from '../actions/nativeCall';
import { getActionDefinition } from '../actions/registry';
import type { ActionContext } from '../actions/types';
import { compileConstraint } from '../constraints/compileConstraint';
import { getLabelColor, getLabelSizeDp } from '../layouts/buttonLabel';
import type { Action } from '../model/action';
import type { AppData } from '../model/appData';
import type { KeyMap } from '../model/keyMap';
import type { FloatingLayout } from '../model/layout';
import { indexButtons, type ButtonIndex } from '../model/missingButtons';
import { acceptsAnyDevice, DEFAULT_PARALLEL_WINDOW_MS, type Trigger } from '../model/trigger';
import { findUnusableReason } from '../model/unusableKeyMaps';
import { isParallelTrigger } from '../triggers/triggerShape';
import {
  ENGINE_CONFIG_VERSION,
  type CompiledAction,
  type CompiledKeyMap,
  type CompiledLayout,
  type CompiledMacro,
  type CompiledTrigger,
  type EngineConfig,
} from './engineConfig';

function applyHoldDown(call: NativeCall, holdDown: boolean): NativeCall {
  return holdDown && call.call === 'keyEvent' ? { ...call, edge: 'DOWN' } : call;
}

export function compileAction(action: Action, context: ActionContext): CompiledAction {
  const definition = getActionDefinition(action.type);
  return {
    id: action.id,
    label: definition.label,
    call: applyHoldDown(definition.run(action.params, context), action.holdDown),
    delayAfterMs: action.delayAfterMs,
    repeat: action.repeat
      ? {
          intervalMs: action.repeatIntervalMs,
          limit: action.repeatLimit,
          stopOnRelease: action.stopRepeatOnRelease,
        }
      : undefined,
  };
}

export function compileMacro(
  { actions, loop }: Pick<KeyMap, 'actions' | 'loop'>,
  context: ActionContext,
): CompiledMacro {
  return { actions: actions.map((action) => compileAction(action, context)), loop };
}

function compileTrigger(trigger: Trigger): CompiledTrigger {
  return {
    keys: trigger.keys.map((key) => ({
      source: key.source,
      keyCode: key.keyCode,
      scanCode: key.scanCode,
      floatingButtonId: key.floatingButtonId,
      fingerprintGesture: key.fingerprintGesture,
      deviceId: acceptsAnyDevice(key) ? undefined : key.deviceId,
      clickType: key.clickType,
      consumeEvent: key.consumeEvent,
    })),
    isParallel: isParallelTrigger(trigger),
    pressCount: trigger.pressCount,
    longPressMs: trigger.longPressMs,
    doublePressMs: trigger.doublePressMs,
    sequenceTimeoutMs: trigger.sequenceTimeoutMs,
    parallelWindowMs: trigger.parallelWindowMs ?? DEFAULT_PARALLEL_WINDOW_MS,
    vibrate: trigger.vibrate,
  };
}

function compileKeyMap(
  keyMap: KeyMap,
  buttons: ButtonIndex,
  context: ActionContext,
): CompiledKeyMap {
  const canMatch = findUnusableReason(keyMap, buttons) === undefined;
  return {
    id: keyMap.id,
    enabled: keyMap.enabled,
    trigger: canMatch ? compileTrigger(keyMap.trigger) : undefined,
    macro: compileMacro(keyMap, context),
    constraintMode: keyMap.constraintMode,
    constraints: keyMap.constraints.map((constraint) => ({
      id: constraint.id,
      condition: compileConstraint(constraint),
    })),
  };
}

export function compileLayout({ id, buttons }: FloatingLayout): CompiledLayout {
  return {
    id,
    buttons: buttons.map((button) => ({
      ...button,
      layoutId: id,
      labelColor: getLabelColor(button.color),
      labelSizeDp: getLabelSizeDp(button),
    })),
  };
}

export function compileKeyMaps(data: AppData, context: ActionContext): CompiledKeyMap[] {
  const buttons = indexButtons(data.layouts);
  return data.keyMaps.map((keyMap) => compileKeyMap(keyMap, buttons, context));
}

export function compileEngineConfig(data: AppData, context: ActionContext): EngineConfig {
  return {
    version: ENGINE_CONFIG_VERSION,
    keyMaps: compileKeyMaps(data, context),
    layouts: data.layouts.map(compileLayout),
    settings: { showServiceNotification: data.settings.showServiceNotification },
  };
}
