import { type EpochMin, toEpochMin } from '@/domain/time/instant';

export interface Clock {
  getNowMs(): number;
  getDeviceTimeZone(): string;
}

export const systemClock: Clock = {
  getNowMs: () => Date.now(),
  getDeviceTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

export function getNowMin(clock: Clock): EpochMin {
  return toEpochMin(clock.getNowMs());
}

/** Returns a UTC ISO string that keeps the milliseconds, so that records sort by creation. */
export function createTimestamp(clock: Clock): string {
  return new Date(clock.getNowMs()).toISOString();
}
