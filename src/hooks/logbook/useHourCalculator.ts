import { useCallback, useRef, useState } from 'react';
import {
  applyKey,
  type CalculatorKey,
  type CalculatorState,
  INITIAL_CALCULATOR_STATE,
  reuseResult,
} from '@/domain/hours/hourCalculator';
import type { HourOperation, HourTerm } from '@/models/hourOperation';

export interface HourCalculator {
  state: CalculatorState;
  pressKey(key: CalculatorKey): Promise<void>;
  reuseOperation(operation: HourOperation): void;
}

/** "=" passes each expression to `storeTerms` once; after a failed write, "=" tries again. */
export function useHourCalculator(
  storeTerms: (terms: HourTerm[]) => Promise<boolean>,
): HourCalculator {
  const [state, setState] = useState(INITIAL_CALCULATOR_STATE);
  const storedTerms = useRef<HourTerm[] | null>(null);

  return {
    state,
    async pressKey(key) {
      const nextState = applyKey(state, key);
      setState(nextState);
      if (!nextState.isEvaluated || storedTerms.current === nextState.terms) return;
      storedTerms.current = nextState.terms;
      if (!(await storeTerms(nextState.terms))) storedTerms.current = null;
    },
    reuseOperation: useCallback(
      ({ resultMin }) => setState((current) => reuseResult(current, resultMin)),
      [],
    ),
  };
}
