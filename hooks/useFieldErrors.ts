import { useContext, useEffect, useId } from 'react';

import { FieldErrorsContext } from '../contexts/FieldErrorsContext';
import { useRequiredContext } from '../contexts/useRequiredContext';

/** Invalid text never reaches a draft, so a field reports its error for Save to find. */
export function useFieldErrorReport(message: string | undefined): void {
  const fieldErrors = useContext(FieldErrorsContext);
  const fieldId = useId();
  useEffect(() => {
    if (!message) return undefined;
    fieldErrors?.set(fieldId, message);
    return () => void fieldErrors?.delete(fieldId);
  }, [fieldErrors, fieldId, message]);
}

export function useFindFieldError(): () => string | undefined {
  const fieldErrors = useRequiredContext(FieldErrorsContext);
  return () => [...fieldErrors.values()][0];
}
