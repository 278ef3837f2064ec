import type { Calculation } from '@/models/calculationRecord';

/** A form without a result says what is missing ("incomplete") or what is wrong ("invalid"). */
export interface PendingOutcome {
  status: 'incomplete' | 'invalid';
  message: string;
  /** The field that an error is about, where the form has several. */
  fieldName?: string;
}

export type CalculatorOutcome<Value extends Calculation = Calculation> =
  { status: 'ready'; calculation: Value } | PendingOutcome;

export function createReadyOutcome<Value extends Calculation>(
  calculation: Value,
): CalculatorOutcome<Value> {
  return { status: 'ready', calculation };
}

export function createInvalidOutcome(message: string): PendingOutcome {
  return { status: 'invalid', message };
}

/** Describes a field that has no value: its error if it has one, else `prompt`. */
export function createPendingOutcome(error: string | null, prompt: string): PendingOutcome {
  return error ? createInvalidOutcome(error) : { status: 'incomplete', message: prompt };
}
