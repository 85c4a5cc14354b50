import { useEffect, useState } from 'react';

export type LoadState<Value> = { status: 'LOADING' | 'LOADED' | 'FAILED'; value?: Value };

/** Calls `loadValue` on mount and whenever its identity changes, so memoise it. */
export function useLoadedValue<Value>(loadValue: () => Promise<Value>): LoadState<Value> {
  const [result, setResult] = useState<{ source: unknown; state: LoadState<Value> }>();

  useEffect(() => {
    let isCurrent = true;
    function storeState(state: LoadState<Value>) {
      if (isCurrent) setResult({ source: loadValue, state });
    }
    loadValue().then(
      (value) => storeState({ status: 'LOADED', value }),
      () => storeState({ status: 'FAILED' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue]);

  return result?.source === loadValue ? result.state : { status: 'LOADING' };
}
