/**
 * A long computation that yields between small units of work, so that its caller can let the
 * interface run. It may yield its progress, from 0 to 1.
 */
export type IncrementalTask<Value> = Generator<number | undefined, Value, undefined>;

export function runToCompletion<Value>(task: IncrementalTask<Value>): Value {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
