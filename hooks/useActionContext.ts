import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { ActionContext } from '../services/actions/types';
import { selectActionContext } from '../services/state/phoneStore';
import { useAppState } from './useAppState';

export function useActionContext(): ActionContext {
  return useStore(useAppState().phoneStore, useShallow(selectActionContext));
}
