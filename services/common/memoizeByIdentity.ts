/** Caches the result for each `input` object, which must never be modified, while that is alive. */
export function memoizeByIdentity<Input extends object, Result extends object | string>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    const cachedResult = results.get(input);
    if (cachedResult !== undefined) return cachedResult;
    const result = computeResult(input);
    results.set(input, result);
    return result;
  };
}
