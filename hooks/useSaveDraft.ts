import { findSaveError, type SaveError, storeDraft } from '../services/editor/saveDraft';
import { useActionContext } from './useActionContext';
import { useAppState } from './useAppState';
import { useDraftStore } from './useDraft';
import { useUpdateAppData } from './useUpdateAppData';

/** A draft that exceeds a limit is not saved and has no `error`: a toast has named the limit. */
type SaveResult = { isSaved: boolean; error?: SaveError };

export function useSaveDraft(ideaId: string | undefined): () => SaveResult {
  const draftStore = useDraftStore();
  const { dataStore } = useAppState();
  const actionContext = useActionContext();
  const updateAppData = useUpdateAppData();

  return () => {
    const draft = draftStore.getState();
    const error = findSaveError(draft, dataStore.getState().data.keyMaps, actionContext);
    if (error) return { isSaved: false, error };
    return { isSaved: updateAppData((data) => storeDraft(data, draft, actionContext, ideaId)) };
  };
}
