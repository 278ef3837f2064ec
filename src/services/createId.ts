import type { Clock } from './clock';

/** Returns an identifier that is unique on this device and safe in a key or a file name. */
export function createId(clock: Clock): string {
  return `${clock.getNowMs().toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
