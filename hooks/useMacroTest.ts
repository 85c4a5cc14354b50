import { useEffect, useEffectEvent, useState } from 'react';

import { getErrorMessage } from '../services/common/errorMessage';
import { compileAction, compileMacro } from '../services/input/compile';
import type { RunCard } from '../services/log/logCard';
import { chooseTestTarget, type TestTarget } from '../services/macros/testTarget';
import { findFirstActionError } from '../services/model/action';
import type { KeyMap } from '../services/model/keyMap';
import { useActionContext } from './useActionContext';
import { useLog } from './useLog';
import { useServices } from './useServices';
import { useIsServiceRunning, useServiceState } from './useServiceState';
import { useToast } from './useToast';

/** Runs the macro of `keyMap` without its trigger. Unmounting stops a test that it started. */
export function useMacroTest(keyMap: KeyMap) {
  const { input } = useServices();
  const context = useActionContext();
  const showToast = useToast();
  const isServiceRunning = useIsServiceRunning();
  const isRunning = useServiceState((state) => state.isTestRunning);
  const setTestedDraft = useLog((state) => state.setTestedDraft);
  const [wasRequested, setWasRequested] = useState(false);
  const [target, setTarget] = useState<TestTarget>();
  const [testedKeyMap, setTestedKeyMap] = useState<KeyMap>();
  const resultCard = useLog(
    ({ cards }) =>
      testedKeyMap &&
      cards.find((card): card is RunCard => card.kind === 'run' && card.keyMap === testedKeyMap),
  );

  function stopTest() {
    if (!isRunning) return;
    input
      .stopMacros()
      .catch((error) =>
        showToast({ title: "Couldn't stop the test", message: getErrorMessage(error) }),
      );
  }

  const handleUnmount = useEffectEvent(() => {
    if (testedKeyMap) stopTest();
  });
  useEffect(() => () => handleUnmount(), []);

  async function runTest() {
    // The copy's identity tells this test's card from those of earlier tests.
    const snapshot = { ...keyMap };
    setTestedDraft(snapshot);
    setTestedKeyMap(snapshot);
    const [firstAction, ...otherActions] = keyMap.actions;
    try {
      if (firstAction && otherActions.length === 0 && !keyMap.loop) {
        await input.runAction(compileAction(firstAction, context), keyMap.id);
      } else {
        await input.runMacro(compileMacro(keyMap, context), keyMap.id);
      }
    } catch (error) {
      showToast({ title: "Couldn't run the test", message: getErrorMessage(error) });
    }
  }

  /** If the macro needs a `target`, the caller shows that first and then calls `runTest`. */
  function requestTest() {
    setWasRequested(true);
    if (!isServiceRunning) return;
    const actionError = findFirstActionError(keyMap.actions, context);
    if (actionError) {
      showToast({ title: `Check “${actionError.label}” first` });
      return;
    }
    const newTarget = chooseTestTarget(
      compileMacro(keyMap, context).actions.map(({ call }) => call),
    );
    if (newTarget) setTarget(newTarget);
    else void runTest();
  }

  function closeTarget() {
    stopTest();
    setTarget(undefined);
  }

  return {
    isRunning,
    needsService: wasRequested && !isServiceRunning,
    target,
    resultCard,
    requestTest,
    runTest,
    stopTest,
    closeTarget,
  };
}
