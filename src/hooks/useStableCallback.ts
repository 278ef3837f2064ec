import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function with a constant identity that calls the latest `callback`. */
export function useStableCallback<Args extends unknown[], Value>(
  callback: (...args: Args) => Value,
): (...args: Args) => Value {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
