import type { LegTimes } from './legTimes';

export interface LogTotals {
  legCount: number;
  blockMin: number;
  /** Of the `airLegCount` legs that have a takeoff and a landing time. */
  airMin: number;
  airLegCount: number;
  nightMin: number;
  ifrMin: number;
  landingCount: number;
}

export const EMPTY_TOTALS: LogTotals = {
  legCount: 0,
  blockMin: 0,
  airMin: 0,
  airLegCount: 0,
  nightMin: 0,
  ifrMin: 0,
  landingCount: 0,
};

export function toLogTotals(times: LegTimes): LogTotals {
  const { blockMin, airMin, nightMin, ifrMin, landingCount } = times;
  const airLegCount = airMin === null ? 0 : 1;
  return {
    legCount: 1,
    blockMin,
    airMin: airMin ?? 0,
    airLegCount,
    nightMin,
    ifrMin,
    landingCount,
  };
}

export function addTotals(a: LogTotals, b: LogTotals): LogTotals {
  return {
    legCount: a.legCount + b.legCount,
    blockMin: a.blockMin + b.blockMin,
    airMin: a.airMin + b.airMin,
    airLegCount: a.airLegCount + b.airLegCount,
    nightMin: a.nightMin + b.nightMin,
    ifrMin: a.ifrMin + b.ifrMin,
    landingCount: a.landingCount + b.landingCount,
  };
}

export function sumTotals(parts: readonly { totals: LogTotals }[]): LogTotals {
  return parts.reduce((sum, { totals }) => addTotals(sum, totals), EMPTY_TOTALS);
}
