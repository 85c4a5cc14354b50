/** Returns a getter that calls `createValue` on first use, and then returns the same value. */
export function createLazyValue<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
