import { createContext, useState, type PropsWithChildren } from 'react';

/** The errors that fields are showing, by field id. A screen with no Save has no provider. */
export const FieldErrorsContext = createContext<Map<string, string> | undefined>(undefined);
FieldErrorsContext.displayName = 'FieldErrorsContext';

export function FieldErrorsProvider({ children }: PropsWithChildren) {
  const [fieldErrors] = useState(() => new Map<string, string>());
  return <FieldErrorsContext value={fieldErrors}>{children}</FieldErrorsContext>;
}
