import { useContext, type Context } from 'react';

export function useRequiredContext<Value>(context: Context<Value | undefined>): Value {
  const value = useContext(context);
  if (value === undefined) throw new Error(`No provider found for ${context.displayName}`);
  return value;
}
